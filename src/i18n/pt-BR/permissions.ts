import type {permissions as en} from '../en/permissions';
import type {Translation} from '../translation';

export const permissions: Translation<typeof en> = {
  title: 'Permissões',
  allow: 'Permitir',
  allowNamed: 'Permitir: {{name}}',
  allowed: 'Permitido',
  camera: {name: 'Câmera', reason: 'Filma a via enquanto este app está na tela.'},
  microphone: {name: 'Microfone', reason: 'Grava o som dos seus vídeos.'},
  location: {name: 'Localização precisa', reason: 'Registra rota, velocidade e altitude.'},
  notifications: {name: 'Notificações', reason: 'Mostra que a viagem continua sendo registrada.'},
  bluetooth: {name: 'Bluetooth', reason: 'Lê o motor por um adaptador OBD-II.'},
  backgroundLocation: {
    name: 'Localização o tempo todo',
    reason:
      'O Dashcam GPS coleta dados de localização para registrar sua rota durante a viagem, mesmo quando o app está fechado ou não está em uso.',
    limit: 'A coleta termina quando você encerra a viagem e nunca é usada para anúncios.',
  },
};
