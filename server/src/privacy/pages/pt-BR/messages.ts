import type {en} from '../en/messages';
import {createPolicy} from './policy';
import {createTerms} from './terms';

export const ptBR: typeof en = {
  languageName: 'Português',
  titles: {
    policy: 'Política de privacidade',
    terms: 'Termos de uso',
    accountDeletion: 'Excluir sua conta',
  },
  documents: {policy: createPolicy, terms: createTerms},
  updatedOn: 'Última atualização em',
  contact: 'Contato',
  deletion: {
    consequences:
      'Sua conta será excluída para sempre, com rotas, momentos importantes, fotos, vídeos, falhas do motor, links e acessos da família. As gravações no celular ficam lá até você excluir, e guardamos apenas o registro de acesso que a lei exige, por seis meses.',
    subscription: 'A assinatura continua sendo renovada',
    subscriptionMessage:
      'Se você tem uma, excluir a conta não a cancela. Para parar as cobranças, cancele na loja:',
    emailLabel: 'E-mail da sua conta',
    emailHint: 'Vamos enviar um código para confirmar que é você.',
    sendCode: 'Enviar código',
    codeSent: 'Enviamos um código de 6 dígitos para',
    codeLabel: 'Código',
    confirmation: 'Entendo que minha conta e os dados na nuvem não poderão ser recuperados.',
    confirm: 'Excluir minha conta',
    restart: 'Enviar novo código ou usar outro e-mail',
    tryAnotherEmail: 'Tentar com outro e-mail',
    outcomes: {
      deleted: {title: 'Conta excluída', message: 'Seus dados na nuvem foram excluídos.'},
      no_account: {
        title: 'Nenhuma conta para excluir',
        message: 'Esse e-mail não tem conta no Dashcam GPS. Talvez você tenha usado outro.',
      },
    },
    failures: {
      invalid_email: 'Digite um e-mail como voce@exemplo.com.',
      email_rejected: 'Não conseguimos enviar para esse e-mail. Confira se está certo.',
      invalid_code: 'Código incorreto. Confira o e-mail mais recente.',
      code_expired: 'Esse código não vale mais. Peça um novo.',
      unconfirmed: 'Marque a caixa para confirmar a exclusão.',
      rate_limited: 'Muitas tentativas. Espere alguns minutos e tente de novo.',
      service_unavailable: 'Algo deu errado. Tente de novo em instantes.',
    },
  },
};
