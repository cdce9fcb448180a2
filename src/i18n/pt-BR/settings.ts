import type {settings as en} from '../en/settings';
import type {Translation} from '../translation';

export const settings: Translation<typeof en> = {
  title: 'Ajustes',
  saveFailed: {
    title: 'A alteração não foi salva',
    message: 'Libere espaço neste celular e tente de novo.',
  },
  recording: {
    title: 'Gravação',
    appliesToNextTrip: 'A troca de veículo vale a partir da próxima viagem.',
    vehicle: 'Veículo',
    videoQuality: 'Qualidade do vídeo',
    '1080p': 'Placas mais nítidas · {{size}} por hora',
    '720p': 'Menos calor e espaço · {{size}} por hora',
    microphone: 'Gravar som',
    microphoneDenied: 'Libere o microfone em Permissões',
    dualCamera: 'Câmeras da via e da cabine',
  },
  sensitivity: {
    title: 'Sensibilidade a impactos',
    low: 'Baixa',
    medium: 'Média',
    high: 'Alta',
    footnote: 'Um impacto acima de {{thresholdG}} g é salvo como momento importante.',
  },
  storage: {
    title: 'Armazenamento',
    cap: 'Limite de espaço',
    usage: '{{used}} de {{cap}} em uso',
    message:
      'No limite, o vídeo novo substitui o mais antigo. Vídeos protegidos e momentos importantes nunca são substituídos.',
    duration: 'Cerca de {{duration}} de vídeo',
    overwriteWarning: 'Até {{size}} dos vídeos mais antigos serão excluídos',
    save: 'Usar {{cap}}',
  },
  general: {
    title: 'Geral',
    units: 'Unidades',
    metric: 'Métrico',
    imperial: 'Imperial',
    unitsMessage: 'Barcos sempre usam nós e milhas náuticas.',
    language: 'Idioma',
    systemLanguage: 'Automático',
    systemLanguageDescription: 'Segue o idioma do celular',
  },
  access: 'Acesso e dados',
  backgroundLogging: {
    title: 'Rota em segundo plano',
    message:
      'O vídeo pausa quando você sai do app, mas a rota continua. Alguns celulares a interrompem para poupar bateria, o que deixa lacunas na rota.',
    stepsTitle: 'Neste celular',
    footnote: 'Os nomes dos menus mudam conforme a versão.',
    steps: {
      apple: [
        'Nos Ajustes, toque em Localização, escolha Sempre e mantenha Localização Precisa ativada.',
        'Não force o fechamento do app durante a viagem: isso a encerra.',
      ],
      android: [
        'Nas configurações do app, abra Bateria e escolha Sem restrições.',
        'Mantenha a Economia de bateria desligada durante a viagem.',
      ],
      xiaomi: [
        'Nas configurações do app, ative o Início automático.',
        'Abra Economia de bateria e escolha Nenhuma restrição.',
        'Nos apps recentes, segure o Dashcam GPS e toque no cadeado.',
      ],
      vivo: [
        'Nas configurações do app, abra Bateria e permita alto consumo em segundo plano.',
        'Em Permissões, ative o Início automático.',
        'Nos apps recentes, puxe o Dashcam GPS para baixo e toque no cadeado.',
      ],
      oppo: [
        'Nas configurações do app, abra Uso da bateria e permita a atividade em segundo plano.',
        'Na mesma tela, permita a inicialização automática.',
        'Nos apps recentes, abra o menu do Dashcam GPS e toque em Bloquear.',
      ],
      samsung: [
        'Nas configurações do app, abra Bateria e escolha Não restrito.',
        'Nas Configurações, abra Bateria e depois Limites de uso em segundo plano.',
        'Tire o Dashcam GPS das listas de apps em suspensão e em suspensão profunda.',
      ],
      huawei: [
        'Nas Configurações, abra Bateria e depois Inicialização de aplicativos.',
        'Mude o Dashcam GPS para Gerenciar manualmente.',
        'Ative Inicialização automática e Executar em segundo plano.',
      ],
    },
  },
};
