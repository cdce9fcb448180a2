import type {storage as en} from '../en/storage';
import type {Translation} from '../translation';

export const storage: Translation<typeof en> = {
  open: 'Liberar espaço',
  title: 'Armazenamento',
  used: 'Em uso',
  remaining: '{{duration}} de gravação até o vídeo mais antigo ser sobrescrito.',
  full: 'As novas gravações sobrescrevem o vídeo desprotegido mais antigo.',
  all_protected:
    'Vídeos protegidos e momentos importantes ocupam todo o espaço: as viagens gravam em 720p e guardam só o último minuto. Aumente o limite ou exclua alguns.',
  device_full:
    'O celular está quase sem espaço, e as viagens ficam sem vídeo. Exclua gravações aqui, ou outros arquivos e apps nos ajustes do celular.',
  free: 'Liberar',
  freeLabel: 'Liberar espaço: {{category}}',
  categories: {
    loopVideo: {
      title: 'Vídeos das viagens',
      description: 'Os mais antigos dão lugar aos novos.',
      question: 'Excluir os vídeos desprotegidos?',
      consequence: 'Rotas, fotos, vídeos protegidos e momentos importantes serão mantidos.',
    },
    protectedVideo: {
      title: 'Vídeos protegidos',
      description: 'Guardados por você ou após uma batida.',
      question: 'Excluir os vídeos protegidos?',
      consequence:
        'Eles podem ser o único registro de uma batida em qualidade original: exporte antes o que precisar. Os clipes dos momentos importantes serão mantidos.',
    },
    eventClip: {
      title: 'Momentos importantes',
      description: 'O clipe de cada momento. Nunca é sobrescrito.',
      question: 'Excluir os clipes deste celular?',
      consequence:
        'Exporte antes as provas de que precisar. A hora, o local e as medições de cada momento serão mantidos.',
    },
    photo: {
      title: 'Fotos',
      description: 'Uma por minuto, para rever o dia.',
      question: 'Excluir as fotos deste celular?',
      consequence: 'As rotas e os vídeos serão mantidos.',
    },
  },
  footnote:
    'Liberar espaço não altera a nuvem. Ficam de fora a viagem em andamento, os momentos aguardando envio e as gravações de outras contas.',
  confirm: 'Excluir {{size}}',
  unbacked_one: '{{count}} arquivo não tem cópia na nuvem e será perdido para sempre.',
  unbacked_other: '{{count}} arquivos não têm cópia na nuvem e serão perdidos para sempre.',
  backedUp: 'As cópias na nuvem ficam até expirarem.',
  freed: 'Espaço liberado: {{size}}',
  failed: 'Não foi possível excluir alguns arquivos. Tente de novo.',
};
