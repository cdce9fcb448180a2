import type {obd as en} from '../en/obd';
import type {Translation} from '../translation';

export const obd: Translation<typeof en> = {
  title: 'Motor',
  connected: 'Conectado',
  permission: {
    title: 'Permita o Bluetooth',
    message: 'O app lê o motor por um adaptador Bluetooth ligado à porta OBD-II.',
  },
  bluetooth: {
    off: {
      title: 'Bluetooth desligado',
      message: 'Ligue o Bluetooth para conectar o adaptador OBD-II.',
    },
    unsupported: {
      title: 'Sem Bluetooth LE',
      message: 'Este celular não se conecta a adaptadores Bluetooth LE.',
    },
  },
  scan: {
    adapters: 'Adaptadores por perto',
    otherDevices: 'Outros aparelhos',
    searching: 'Procurando adaptadores…',
    inProgress: 'Procurando…',
    again: 'Procurar de novo',
    emptyTitle: 'Nenhum adaptador encontrado',
    instructions:
      'Encaixe um adaptador ELM327 na porta OBD-II, embaixo do painel, e ligue a ignição. Ele precisa ser Bluetooth LE (4.0 ou mais novo): adaptadores Bluetooth Classic e Wi-Fi não funcionam.',
  },
  connection: {
    connecting: {
      title: 'Conectando a {{name}}…',
      message: 'Alguns veículos levam até 20 segundos para responder.',
    },
    unreachable: {
      title: '{{name}} não responde',
      message:
        'Confira se o adaptador está encaixado e se nenhum outro app está usando. Seguimos tentando.',
    },
    ignition_off: {
      title: 'Ligue a ignição',
      message: '{{name}} está conectado, mas o veículo não responde. Seguimos tentando.',
    },
    chooseAnother: 'Escolher outro adaptador',
    adapter: 'Adaptador',
    reconnects: 'Reconecta ao iniciar uma viagem',
    forget: 'Esquecer',
    saveFailed: 'Não foi possível salvar o adaptador para a próxima vez.',
  },
  readings: {
    rpm: 'Motor',
    rpmUnit: 'rpm',
    coolant: 'Temperatura',
    speed: 'Velocidade',
    throttle: 'Acelerador',
    fuel: 'Combustível',
  },
  faults: {
    title: 'Códigos de falha',
    reading: 'Lendo códigos…',
    unreadable: 'Não foi possível ler os códigos',
    retrying: 'Seguimos tentando.',
    none: 'Nenhum código de falha',
    warningLightOn: 'A luz de injeção está acesa.',
    permanentNote: 'Códigos permanentes somem sozinhos quando o veículo confirma o conserto.',
    stored: 'Confirmado',
    pending: 'Pendente',
    permanent: 'Permanente',
    warning: 'Falha no motor: {{code}}',
  },
  manufacturerCode: '{{system}} (código da montadora)',
  systems: {
    fuelAndAir: 'Mistura de ar e combustível',
    ignition: 'Ignição ou falha de combustão',
    emissions: 'Controle de emissões',
    speedAndIdle: 'Velocidade e marcha lenta',
    controlUnit: 'Central eletrônica e suas saídas',
    transmission: 'Câmbio',
    hybrid: 'Sistema híbrido',
    powertrain: 'Motor ou câmbio',
    chassis: 'Freios, direção ou suspensão',
    body: 'Airbags, cabine ou carroceria',
    network: 'Comunicação entre centrais',
  },
  clear: {
    action: 'Apagar códigos',
    title_one: 'Apagar {{count}} código de falha?',
    title_other: 'Apagar {{count}} códigos de falha?',
    message:
      'Antes, salvamos os códigos e as leituras do motor no seu histórico. Apagar desliga a luz de injeção, mas não conserta a falha.',
    confirm: 'Salvar e apagar',
    cancel: 'Manter códigos',
    cleared: 'Códigos apagados e salvos no histórico.',
    failed: 'Códigos não apagados.',
    reasons: {
      moving: 'Pare o veículo primeiro.',
      save_failed: 'Não foi possível salvá-los no histórico. Libere espaço e tente de novo.',
      engine_running: 'Desligue o motor, deixe a ignição ligada e tente de novo.',
      refused: 'O veículo recusou o pedido. Desligue e ligue a ignição e tente de novo.',
      no_reply: 'O veículo não confirmou. Confira o adaptador e a ignição e tente de novo.',
    },
  },
  history: {
    title: 'Histórico salvo',
    emptyTitle: 'Nada salvo ainda',
    emptyMessage:
      'Antes de apagar códigos de falha, salvamos aqui os códigos e as leituras do motor.',
    cleared: 'Apagados',
    notCleared: 'Não apagados',
  },
};
