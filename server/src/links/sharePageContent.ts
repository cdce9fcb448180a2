import type {LinkStatus} from '@dashcam/core/api/linkEndpoints';
import type {Language} from '@dashcam/core/language';

const ENGLISH_MESSAGES = {
  title: 'Shared route',
  description: 'Open this link to see the route on a map.',
  needsJavaScript: 'Turn on JavaScript to see this route.',
  unavailableTitle: 'This link is no longer available.',
  unavailableMessage: 'Ask the person who sent it for a new one.',
  loading: 'Loading the route',
  distance: 'Distance',
  movingTime: 'Moving',
  climb: 'Climb',
  topSpeed: 'Top speed',
  altitudeM: 'Elevation',
  speedMps: 'Speed',
  profileHint: 'Tap or drag',
  slow: 'Slower',
  fast: 'Faster',
  live: 'Live',
  liveMessage: 'The route updates here as the trip goes on.',
  hiddenEnds: 'The start and end of each trip are hidden.',
  expiry: 'This link expires {time}.',
  emptyTitle: 'No route in this period',
  emptyMessage: 'There is nothing to show for these times.',
  waitingTitle: 'No route yet',
  failureTitle: 'The route could not be loaded',
  failureMessage: 'Check your connection and try again.',
  retry: 'Try again',
  stale: 'No connection. This route may be out of date.',
  map: 'Map of the route',
  mapUnavailable: 'Map unavailable',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fitRoute: 'Show the whole route',
};

export type SharePageMessages = typeof ENGLISH_MESSAGES;

export const SHARE_PAGE_MESSAGES: Record<Language, SharePageMessages> = {
  en: ENGLISH_MESSAGES,
  'pt-BR': {
    title: 'Rota compartilhada',
    description: 'Abra este link para ver a rota no mapa.',
    needsJavaScript: 'Ative o JavaScript para ver esta rota.',
    unavailableTitle: 'Este link não está mais disponível.',
    unavailableMessage: 'Peça um novo link a quem enviou este.',
    loading: 'Carregando a rota',
    distance: 'Distância',
    movingTime: 'Em movimento',
    climb: 'Subida',
    topSpeed: 'Máxima',
    altitudeM: 'Altitude',
    speedMps: 'Velocidade',
    profileHint: 'Toque ou arraste',
    slow: 'Mais lento',
    fast: 'Mais rápido',
    live: 'Ao vivo',
    liveMessage: 'Novos trechos aparecem aqui assim que chegam.',
    hiddenEnds: 'O início e o fim de cada viagem estão ocultos.',
    expiry: 'Este link expira {time}.',
    emptyTitle: 'Nenhuma rota neste período',
    emptyMessage: 'Não há nada para mostrar nesses horários.',
    waitingTitle: 'Ainda não há rota',
    failureTitle: 'Não foi possível carregar a rota',
    failureMessage: 'Confira a conexão e tente de novo.',
    retry: 'Tentar de novo',
    stale: 'Sem conexão. Esta rota pode estar desatualizada.',
    map: 'Mapa da rota',
    mapUnavailable: 'Mapa indisponível',
    zoomIn: 'Aproximar',
    zoomOut: 'Afastar',
    fitRoute: 'Mostrar a rota inteira',
  },
};

/** What the server embeds in the share page for its script. */
export interface SharePageData {
  language: Language;
  messages: SharePageMessages;
  status: LinkStatus;
  statusUrl: string;
  iconUrl: string;
  map: {tileJsonUrl: string; attribution: string; workerUrl: string; stylesheetUrl: string};
}
