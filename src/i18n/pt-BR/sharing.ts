import type {sharing as en} from '../en/sharing';
import type {Translation} from '../translation';

export const sharing: Translation<typeof en> = {
  title: 'Compartilhar rota',
  settingsRow: 'Links compartilhados',
  from: 'De',
  to: 'Até',
  create: 'Criar link',
  uploading: 'Enviando sua rota',
  footnote: 'Quem tiver o link vê a rota, nunca vídeos, fotos ou seu e-mail.',
  offline: 'Conecte-se para criar ou cancelar um link.',
  guest: {
    title: 'Envie sua rota por link',
    message:
      'Ele abre em qualquer navegador e expira sozinho. Entre para compartilhar: contas novas ganham 30 dias de Pro, sem cartão.',
  },
  upgrade: {
    title: 'Compartilhe rotas com o Essencial',
    message:
      'Envie um link que abre em qualquer navegador e expira sozinho. Também está incluído no Pro.',
  },
  backupOff: {
    title: 'Backup desativado',
    message: 'O link mostra a rota que está na nuvem. Ative o backup para compartilhar.',
    action: 'Ativar',
  },
  expiredDay: {
    title: 'Esse dia não está mais na nuvem',
    message: 'Você pode compartilhar rotas dos últimos {{dayCount}} dias.',
  },
  future: {
    title: 'Este período ainda não terminou',
    message: 'O link vai mostrar os novos trechos que você percorrer, até o fim do período.',
  },
  hideEnds: {
    title: 'Ocultar início e fim ({{radiusM}} m)',
    subtitle: 'De cada viagem',
  },
  preview: {
    empty: 'Nenhuma rota para mostrar neste período',
    failed: 'Não foi possível desenhar a prévia',
  },
  guestTrips: {
    title_one: '{{count}} viagem está só neste celular',
    title_other: '{{count}} viagens estão só neste celular',
    message_one: 'Ela fica fora do link até você fazer o backup.',
    message_other: 'Elas ficam fora do link até você fazer o backup.',
    action: 'Incluir',
  },
  expiry: {
    title: 'O link expira após',
    hour: '1 h',
    day: '24 h',
    week: '7 d',
    period_end: 'O período',
  },
  failures: {
    title: 'O link não foi criado',
    route_not_uploaded:
      'Não foi possível enviar sua rota mais recente. Confira a conexão e tente de novo.',
    request_failed: 'Confira a conexão e tente de novo.',
    plan_required: 'Para criar links, você precisa do plano Essencial ou Pro.',
    quota_exceeded: 'Você tem links ativos demais. Cancele um e tente de novo.',
  },
  links: {
    title: 'Links ativos',
    empty: 'Você não tem links ativos.',
    offline: 'Seus links aparecem quando a conexão voltar.',
    loadFailed: 'Não foi possível carregar seus links',
    shareLabel: 'Enviar o link de {{period}}',
    cancelLabel: 'Cancelar o link de {{period}}',
    cancelled: 'Link cancelado',
    cancelFailed: 'Não foi possível cancelar o link',
    expiresIn: {
      minute_one: 'Expira em {{count}} minuto',
      minute_other: 'Expira em {{count}} minutos',
      hour_one: 'Expira em {{count}} hora',
      hour_other: 'Expira em {{count}} horas',
      day_one: 'Expira em {{count}} dia',
      day_other: 'Expira em {{count}} dias',
    },
  },
};
