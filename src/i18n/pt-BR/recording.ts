import type {recording as en} from '../en/recording';
import type {Translation} from '../translation';

export const recording: Translation<typeof en> = {
  notification: {
    title: 'Registrando sua rota',
    body: 'O vídeo só é gravado com o app aberto.',
    bodyWithoutAccelerometer:
      'O vídeo e a detecção de impacto só funcionam com o app aberto. Paradas bruscas continuam sendo detectadas.',
  },
  status: {
    recording: 'REC {{elapsedTime}}',
    starting: 'Ligando a câmera',
    route_only: 'Só rota {{elapsedTime}}',
  },
  locked: 'Travado',
  road: 'Via',
  cabin: 'Cabine',
  searchingGps: 'Buscando GPS',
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
    aboveLaunch: 'Desnível',
    verticalSpeed: 'Velocidade vertical',
  },
  compassPoints: 'N NNE NE ENE L ESE SE SSE S SSO SO OSO O ONO NO NNO',
  warnings: {
    camera_paused: 'Câmera pausada — a rota continua sendo registrada',
    camera_denied: 'Sem acesso à câmera — só a rota',
    camera_failed: 'A câmera parou e vai reiniciar — a rota continua',
    device_full: 'Celular sem espaço — registrando só a rota',
    battery_low: 'Bateria fraca — carregue para voltar a gravar',
    overheated: 'Celular muito quente — sem vídeo até esfriar',
    all_protected: 'Cheio de vídeos protegidos — gravando em 720p',
    heat_reduced: 'Celular quente — gravando vídeo mais leve',
    cabin_failed: 'A câmera da cabine parou — gravando só a via',
    audio_interrupted: 'Microfone em uso — gravando sem som',
    location_off: 'Localização desativada — sem registro da rota',
    route_unsaved: 'Sem espaço para salvar a rota — libere espaço',
  },
  report: {
    preventGaps: 'Evitar que isso se repita',
    done: 'Entendi',
    duration: 'Tempo',
    video: 'Vídeo',
    saved: {title: 'Viagem salva', message: '{{distance}} · {{duration}}'},
    unsaved: {
      title: 'Libere espaço para terminar de salvar',
      message:
        'O celular está cheio, e o final desta viagem ainda não foi salvo. Exclua algum arquivo sem fechar este app, e ele termina de salvar sozinho.',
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
        'O app ficou {{duration}} sem receber a posição em segundo plano. Se você não estava em um túnel ou garagem, a economia de bateria pode ter interrompido o registro.',
    },
  },
};
