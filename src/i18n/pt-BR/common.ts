import type {common as en} from '../en/common';
import type {Translation} from '../translation';

export const common: Translation<typeof en> = {
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  continue: 'Continuar',
  delete: 'Excluir',
  retry: 'Tentar de novo',
  loading: 'Carregando',
  today: 'Hoje',
  yesterday: 'Ontem',
  openSystemSettings: 'Abrir ajustes',
  seePlans: 'Ver planos',
  touchLocked: 'Travado em movimento',
  vehicles: {
    car: 'Carro',
    motorcycle: 'Moto',
    truck: 'Caminhão',
    bicycle: 'Bicicleta',
    boat: 'Barco',
    flight: 'Voo livre',
  },
  error: {title: 'Algo deu errado', message: 'Não foi possível carregar. Tente de novo.'},
  offline: {title: 'Sem conexão', message: 'Conecte-se à internet e tente de novo.'},
  map: {label: 'Mapa', unavailable: 'Mapa indisponível'},
  launchFailure: {
    title: 'O app não conseguiu abrir',
    message:
      'Suas gravações continuam neste celular. Se ele estiver cheio, libere espaço e tente de novo.',
  },
  renderFailure: {
    title: 'Esta tela parou de funcionar',
    message: 'Suas gravações estão seguras, e a viagem em andamento continua registrando a rota.',
  },
};
