import type {events as en} from '../en/events';
import type {Translation} from '../translation';

export const events: Translation<typeof en> = {
  title: 'Momentos importantes',
  kinds: {
    impact: 'Impacto',
    fall: 'Queda',
    sudden_stop: 'Parada brusca',
    manual: 'Salvo por você',
    phone_drop: 'Queda do celular',
    minor_shock: 'Solavanco',
  },
  saveMoment: 'Salvar momento',
  notice: {
    saved: 'Momento importante salvo',
    notSaved: 'Não foi possível salvar este momento',
    notSavedMessage: 'O armazenamento do celular pode estar cheio.',
  },
  recentCrash: {
    title: '{{kind}} às {{time}}',
    message: 'Reveja ou exporte as provas.',
    action: 'Ver',
  },
  unknownPlace: 'Sem posição do GPS',
  uploadStates: {
    local: 'Só neste celular',
    saving: 'Salvando o vídeo',
    pending: 'Na fila de envio',
    offline: 'Aguardando conexão',
    paused: 'Backup pausado',
    turned_off: 'Backup desativado',
    uploading: 'Enviando {{percent}}%',
    failed: 'Falha no envio',
    done: 'Na nuvem',
    done_without_clip: 'Salvo sem vídeo',
  },
  cloudExpiry: 'até {{date}}',
  retry: 'Tentar de novo',
  retryLabel: 'Tentar de novo o envio do momento das {{time}}',
  retention: {
    account: 'Ficam na nuvem por {{dayCount}} dias e no celular que os gravou até você excluir.',
    guest: 'Ficam neste celular até você excluir.',
  },
  signIn: {
    title: 'Backup grátis',
    message: 'Guarde as provas mesmo se perder o celular.',
    action: 'Entrar',
  },
  backupOff: {
    title: 'Backup na nuvem desativado',
    message: 'Os novos momentos ficam só neste celular.',
    action: 'Ativar',
  },
  empty: {
    title: 'Nenhum momento importante',
    message:
      'Uma batida, queda ou parada brusca durante a viagem fica salva aqui, com vídeo de 10 segundos antes a 10 segundos depois.',
    restore: 'Celular novo? Entrar',
  },
  cloudUnreachable: 'Não há momentos neste celular, e não foi possível carregar os da nuvem.',
  deletion: {
    title: 'Excluir este momento?',
    local: 'O clipe e as medições serão excluídos deste celular. Não dá para desfazer.',
    cloud: 'O clipe e as medições serão excluídos deste celular e da nuvem. Não dá para desfazer.',
    failed: 'Não foi possível excluir. Tente de novo.',
  },
};
