import type {DocumentFacts, LegalDocument} from '../legalDocument';

export function createPolicy(facts: DocumentFacts): LegalDocument {
  const {operatorName, tileHost, eventDays, recordingDays, linkDays} = facts;
  return {
    summary: `O Dashcam GPS não tem anúncios nem rastreadores, e nunca vendemos seus dados. Sem conta, suas gravações nunca saem do celular. Com conta, elas são só suas até você compartilhar. ${operatorName} é quem controla seus dados, nos termos da Lei Geral de Proteção de Dados (LGPD).`,
    sections: [
      {
        heading: 'O que fica no seu celular',
        blocks: [
          'Durante uma viagem, o app usa a câmera, o microfone, o sensor de movimento e sua localização exata, além de um adaptador OBD-II, se você conectar um. A localização também é registrada com o app em segundo plano, até você encerrar a viagem. Fora de uma viagem, ela serve apenas para centralizar o mapa.',
          'As gravações ficam na área privada do app, fora dos backups do iCloud e do Android. Os vídeos mais antigos dão lugar aos novos. Desinstalar o app apaga todas elas.',
        ],
      },
      {
        heading: 'O que guardamos e por quanto tempo',
        blocks: [
          {
            rows: [
              [
                'Momentos importantes',
                `Vídeo com som, hora, local, força g e a rota em torno do momento: ${eventDays} dias a partir do envio.`,
              ],
              [
                'Rotas',
                `Posição, velocidade, altitude e hora: ${recordingDays.free} dias no plano grátis, ${recordingDays.essential} no Essencial e ${recordingDays.pro} no Pro ou no período de cortesia.`,
              ],
              [
                'Fotos e cópias de vídeo',
                `Só com um plano ou no período de cortesia: ${recordingDays.essential} dias no Essencial e ${recordingDays.pro} no Pro. As cópias têm som e incluem a câmera da cabine, se você a usar.`,
              ],
              [
                'Posição ao vivo',
                'Só a mais recente, e só se alguém acompanha você. Ela é apagada no fim da viagem, ou em até dois dias se o celular parar de enviar.',
              ],
              [
                'Falhas do motor',
                'Códigos de falha e as leituras salvas com eles: até você excluir a conta.',
              ],
              [
                'Conta',
                'E-mail, nome, tipo de veículo, situação da assinatura, celulares conectados, acessos da família e histórico de consentimento: até você excluir a conta. Nunca vemos seus dados de pagamento.',
              ],
              [
                'Registro de acesso',
                'Endereço IP, hora e tipo de cada requisição, sem vínculo com a conta: seis meses, como exige o Marco Civil da Internet, mesmo depois de você excluir a conta.',
              ],
            ],
          },
          'Um item expirado não pode mais ser aberto e é apagado em até um dia. O primeiro minuto de uma rota só é apagado junto com o último daquela viagem, porque os links precisam dele para ocultar de onde você saiu.',
        ],
      },
      {
        heading: 'Por que guardamos',
        blocks: [
          'Gravações, falhas do motor e posição ao vivo são enviadas com o seu consentimento, apenas para fazer backup e mostrá-las a você e a quem você escolher. Os dados da conta são necessários para prestar o serviço, e o registro de acesso, para cumprir uma obrigação legal.',
          'Você dá o consentimento ao entrar pela primeira vez e pode revogá-lo em Ajustes › Privacidade. O app então continua gravando, mas não envia nada, e as provas de uma batida ficam só no celular. O que já está na nuvem fica lá até expirar ou você excluir.',
        ],
      },
      {
        heading: 'Quem mais pode ver',
        blocks: [
          {
            rows: [
              [
                'Familiares que você convida',
                'Seu nome, sua posição durante uma viagem e as fotos da via tiradas desde que eles entraram. Nunca vídeos. Você pode removê-los quando quiser.',
              ],
              [
                'Quem tiver seu link',
                `A rota do período que você escolheu, por até ${linkDays} dias ou até você cancelar o link. Nunca vídeos, fotos ou seu e-mail.`,
              ],
              [
                'Provedor do mapa',
                `Os mapas vêm de ${tileHost}, que vê seu endereço IP e a área exibida, com ou sem conta.`,
              ],
              [
                'Apple ou Google',
                'Cuidam das assinaturas e recebem, na compra, um identificador aleatório da sua conta.',
              ],
              [
                'Provedores de hospedagem e e-mail',
                'Armazenam os dados e entregam os códigos de acesso em nosso nome. Informamos seus nomes e países a pedido.',
              ],
              ['Autoridades', 'Só quando a lei ou uma ordem judicial exigir.'],
            ],
          },
        ],
      },
      {
        heading: 'Seus direitos',
        blocks: [
          'Em Ajustes › Privacidade, você pode, sem custo:',
          {
            items: [
              'Ver o que está guardado e quem tem acesso.',
              'Baixar seus dados em JSON, GPX, fotos e vídeos.',
              'Corrigir seu nome e seu e-mail.',
              'Revogar o consentimento e desconectar outros celulares.',
              'Excluir a conta com todos os dados na nuvem, o que também dá para fazer neste site.',
            ],
          },
          'Para qualquer outro pedido, escreva para nós: respondemos em até 15 dias. Isso vale também para quem aparece na gravação de outra pessoa. Você ainda pode apresentar uma reclamação à ANPD.',
        ],
      },
      {
        heading: 'Segurança e mudanças',
        blocks: [
          'Os dados são criptografados no caminho até o nosso servidor, e cada acesso a eles é conferido com a sua conta. Estas páginas não usam cookies. Se um incidente trouxer risco para você, avisamos você e a ANPD.',
          'Quando esta política muda, a data dela também muda. Pedimos um novo consentimento antes de usar suas gravações para qualquer outra finalidade.',
        ],
      },
    ],
  };
}
