import type {plans as en} from '../en/plans';
import type {Translation} from '../translation';

export const plans: Translation<typeof en> = {
  title: 'Planos',
  names: {free: 'Plano gratuito', essential: 'Essencial', pro: 'Pro', trial: 'Pro de cortesia'},
  current: {
    daysLeft_one: 'dia restante',
    daysLeft_other: 'dias restantes',
    trial: 'Sem cartão. Você nunca é cobrado automaticamente.',
    free: 'Gravação, histórico e backup dos momentos importantes são grátis para sempre.',
    activeUntil: 'Ativo até {{date}}',
  },
};
