import type {recording as en} from '../en/recording';
import type {Translation} from '../translation';

export const recording: Translation<typeof en> = {
  notification: {
    title: 'Registrando seu trajeto',
    body: 'O vídeo só é gravado com o app aberto.',
    bodyWithoutAccelerometer:
      'O vídeo e a detecção de impacto só funcionam com o app aberto. Freadas bruscas ainda são detectadas.',
  },
  status: {
    recording: 'REC {{elapsedTime}}',
    starting: 'Ligando a câmera',
    route_only: 'Só trajeto {{elapsedTime}}',
  },
  settings: 'Ajustes',
  locked: 'Travado',
  cabin: 'Cabine',
  searchingGps: 'Procurando GPS',
  noVideo: 'Sem vídeo',
  stop: {
    hold: 'Segure para parar',
    action: 'Encerrar viagem',
    saving: 'Salvando viagem…',
  },
  figures: {
    speed: 'Velocidade',
    altitude: 'Altitude',
    distance: 'Distância',
    climb: 'Subida',
    topSpeed: 'Máxima',
    heading: 'Rumo',
    groundSpeed: 'Vel. solo',
    aboveLaunch: 'Sobre rampa',
    verticalSpeed: 'Velocidade vertical',
  },
  compassPoints: 'N NNE NE ENE L ESE SE SSE S SSO SO OSO O ONO NO NNO',
  allowCamera: 'Permitir',
  warnings: {
    camera_paused: 'Câmera pausada — o trajeto segue registrado',
    camera_denied: 'Sem acesso à câmera — registrando só o trajeto',
    camera_failed: 'A câmera parou — reiniciando, o trajeto segue registrado',
    device_full: 'Celular sem espaço — registrando só o trajeto',
    battery_low: 'Bateria fraca — conecte o carregador para voltar a gravar',
    overheated: 'Celular muito quente — sem vídeo até esfriar',
    all_protected: 'Espaço tomado por vídeos protegidos — gravando em 720p',
    heat_reduced: 'Celular quente — gravando vídeo mais leve',
    cabin_failed: 'A câmera da cabine parou — gravando só a via',
    audio_interrupted: 'Microfone em uso — gravando sem som',
    location_off: 'Localização desligada — o trajeto não está sendo registrado',
    route_unsaved: 'Sem espaço para salvar o trajeto — libere espaço',
  },
  report: {
    preventGaps: 'Evitar que se repita',
    done: 'Entendi',
    duration: 'Tempo',
    video: 'Vídeo',
    saved: {title: 'Viagem salva', message: '{{distance}} · {{duration}}'},
    unsaved: {
      title: 'Libere espaço para terminar de salvar',
      message:
        'O celular está cheio, e o final desta viagem ainda não foi salvo. Não feche o app e apague algo: ele termina de salvar sozinho.',
    },
    recovered: {
      title: 'Sua última viagem foi recuperada',
      message: 'O app fechou durante a viagem. O que foi gravado até {{time}} está salvo.',
      damaged_one: '{{count}} vídeo foi danificado e não pode ser reproduzido.',
      damaged_other: '{{count}} vídeos foram danificados e não podem ser reproduzidos.',
    },
    background_gap: {
      title: 'Viagem salva, com uma lacuna',
      message:
        'Nenhuma posição chegou por {{duration}} com o app em segundo plano. Se você não estava em um túnel ou garagem, a economia de bateria pode ter parado o registro.',
    },
  },
};
