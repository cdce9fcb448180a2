import type {onboarding as en} from '../en/onboarding';
import type {Translation} from '../translation';

export const onboarding: Translation<typeof en> = {
  progress: 'Etapa {{step}} de {{stepCount}}',
  welcome: {
    title: 'Seu celular agora é uma dashcam',
    action: 'Começar',
    recordTitle: 'Um toque grava a viagem',
    recordMessage: 'Vídeo e rota, em gravação contínua que não lota o celular.',
    eventsTitle: 'Momentos importantes ficam salvos',
    eventsMessage: 'Em uma batida, guardamos o antes e o depois.',
    privacyTitle: 'Privado desde o início',
    privacyMessage: 'Sem anúncios, sem rastreadores, sem exigir conta.',
  },
  permissions: {
    title: 'Antes, algumas permissões',
    message: 'O celular vai pedir uma de cada vez. Só a localização é obrigatória.',
  },
  backgroundLocation: {
    title: 'Não perca nenhum trecho',
    skip: 'Agora não',
  },
  vehicle: {
    title: 'Como você\nse desloca?',
    message: 'O painel e a detecção de batidas se adaptam ao seu veículo. Dá para mudar depois.',
    bicycle: 'Distância e subida',
    boat: 'Nós e rumo',
    flight: 'Altitude e variômetro',
  },
  account: {
    title: 'Tudo pronto para gravar',
    message:
      'Sem conta, tudo fica neste celular. Com uma conta grátis, sua rota e seus momentos importantes ficam salvos na nuvem.',
    signedInMessage: 'Sua rota e seus momentos importantes ficam salvos na sua conta.',
    continueAsGuest: 'Continuar sem conta',
    emergencyTitle: 'Este app não aciona serviços de emergência',
    emergencyMessage: 'Ele guarda as provas. Em um acidente, ligue para 192 ou 193.',
  },
};
