import type {DocumentFacts, LegalDocument} from '../legalDocument';

export function createTerms({operatorName, eventDays, trialDays}: DocumentFacts): LegalDocument {
  return {
    summary: `${operatorName} oferece o Dashcam GPS, que grava suas viagens e, com uma conta, faz backup delas. Ao usá-lo, você aceita estes termos, e é preciso ter 18 anos ou mais para criar uma conta.`,
    sections: [
      {
        heading: 'Segurança em primeiro lugar',
        blocks: [
          {
            items: [
              'Prenda o celular onde ele não atrapalhe sua visão e não mexa nele em movimento.',
              'O app nunca chama serviços de emergência, nem ninguém, depois de uma batida.',
              'Velocidade, altitude e dados do motor são informativos. Eles não substituem os instrumentos do veículo nem um mecânico, e não servem para navegação.',
            ],
          },
        ],
      },
      {
        heading: 'O que a gravação não garante',
        blocks: [
          'O vídeo só é gravado com o app na tela. Calor, bateria descarregada, armazenamento cheio ou falta de sinal podem interromper a gravação e o backup. A detecção pode deixar passar uma batida ou apontar uma que não aconteceu.',
          `A nuvem não é um arquivo permanente: os momentos importantes são apagados depois de ${eventDays} dias, e as demais gravações, antes disso. Exporte o que precisar guardar. Cabe à seguradora ou à Justiça aceitar uma gravação como prova.`,
        ],
      },
      {
        heading: 'Suas gravações',
        blocks: [
          'Elas são suas. Você nos autoriza a guardá-las e a mostrá-las a quem você escolher, e nada mais.',
          'É sua responsabilidade gravar e compartilhar dentro da lei. Avise os passageiros quando o som ou o interior do veículo estiver sendo gravado, e nunca use o app para acompanhar alguém sem que a pessoa saiba.',
        ],
      },
      {
        heading: 'Cortesia e assinaturas',
        blocks: [
          `Uma conta nova ganha ${trialDays} dias de Pro, sem cartão e sem virar cobrança. Depois disso, o app continua funcionando no plano grátis.`,
          'Os planos Essencial e Pro são vendidos por mês ou por ano pela App Store ou pelo Google Play, pelo preço exibido antes da compra. Eles se renovam automaticamente até você cancelar na loja, que também cuida dos reembolsos, inclusive do direito de arrependimento em sete dias.',
          'Excluir a conta ou o app não cancela a assinatura.',
        ],
      },
      {
        heading: 'Sua conta',
        blocks: [
          'Quem tem acesso ao seu e-mail consegue entrar na sua conta, então mantenha-o protegido. Você pode excluir a conta quando quiser. Cada conta tem limites de armazenamento, e podemos encerrar uma conta que viole a lei ou prejudique o serviço.',
        ],
      },
      {
        heading: 'Lei aplicável e mudanças',
        blocks: [
          'Vale a lei brasileira, e você pode recorrer ao foro do seu domicílio. Nada aqui limita seus direitos previstos no Código de Defesa do Consumidor. Quando estes termos mudam, a data deles também muda.',
        ],
      },
    ],
  };
}
