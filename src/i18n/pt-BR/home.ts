import type {home as en} from '../en/home';
import type {Translation} from '../translation';

export const home: Translation<typeof en> = {
  tab: 'Início',
  ready: 'Pronto para gravar',
  start: 'Iniciar',
  startFailed: {
    title: 'Não foi possível iniciar a viagem',
    message: 'Libere espaço neste celular e tente de novo.',
  },
  dualCamera: 'Duas câmeras',
  routeOnly: 'Só rota',
  gpsSearching: 'Buscando GPS',
  gpsAccuracy: 'GPS ±{{accuracy}}',
  gpsReady: 'GPS pronto',
  storage: {
    label: 'Armazenamento usado',
    remaining: '{{size}} livres',
    remainingTime: 'cerca de {{duration}} até sobrescrever',
    looping: 'o vídeo novo substitui o mais antigo',
  },
  hints: {
    freeSpace: 'Liberar',
    cameraOff: {title: 'Câmera desativada', message: 'As viagens registram a rota sem vídeo.'},
    all_protected: {
      title: 'Cheio de vídeos protegidos',
      message: 'A gravação cai para 720p. Aumente o limite ou exclua alguns.',
    },
    device_full: {
      title: 'O celular está cheio',
      message: 'As viagens registram a rota sem vídeo até você liberar espaço.',
    },
  },
  locationOff: {
    title: 'Localização desativada',
    permission:
      'Sua rota, sua velocidade e o local de uma batida vêm do GPS. Permita a localização precisa para começar a gravar.',
    service:
      'Sua rota, sua velocidade e o local de uma batida vêm do GPS. Ative a localização nos ajustes do celular para começar a gravar.',
    allow: 'Permitir localização',
  },
};
