import type {family as en} from '../en/family';
import type {Translation} from '../translation';

export const family: Translation<typeof en> = {
  title: 'Família',
  visibleTo: 'Visível para {{names}}',
  offline: 'As posições e as fotos voltam quando você se conectar.',
  refreshFailure: {
    title: 'Não foi possível atualizar',
    message: 'O servidor não está respondendo. Vamos continuar tentando.',
  },
  guest: {
    title: 'Saiba que chegaram bem',
    message:
      'Entre para usar um código de convite e acompanhar alguém ao vivo, ou para compartilhar suas viagens.',
    sessionEnded:
      'Sua sessão terminou. Entre de novo para ver sua família e compartilhar suas viagens.',
  },
  following: {
    title: 'Pessoas que eu acompanho',
    empty: 'Você ainda não acompanha ninguém',
    emptyTitle: 'Ninguém por aqui ainda',
    emptyMessage:
      'Peça um código de convite para ver as viagens de alguém ao vivo. Acompanhar é grátis.',
  },
  status: {
    live: 'Ao vivo',
    noSignal: 'Sem sinal',
    active: '{{place}} · há {{age}}',
    ended: 'Viagem encerrada há {{age}}',
    timed_out: 'Sem sinal há {{age}}',
    idle: 'Não está em viagem',
    paused: 'Compartilhamento pausado',
  },
  person: {
    mapOf: 'Mapa de {{name}}: {{signal}}',
    photos: 'Últimas fotos',
    photosOf: 'Últimas fotos de {{name}}',
    noPhotos: 'As fotos da câmera da via aparecem aqui durante a viagem.',
    unavailable: {
      title: 'Acesso encerrado',
      message:
        'Você não vê mais as viagens desta pessoa. Para voltar a ver, peça um novo código de convite.',
    },
  },
  viewers: {
    title: 'Pessoas que podem me ver',
    empty: 'Ninguém pode ver você ainda',
    since: 'Desde {{date}}',
    footnote: 'Elas veem sua posição e fotos, nunca vídeos.',
    paused: 'Compartilhamento pausado',
    needsPlan: 'Com o Pro, estas pessoas voltam a ver você.',
    needsBackup: 'Ative o backup na nuvem para que estas pessoas voltem a ver você.',
  },
  upgrade: {
    title: 'Família ao vivo com o Pro',
    message: 'Quem você convidar vê sua posição e as fotos da via enquanto você viaja.',
  },
  invite: {
    title: 'Convidar por código',
    message:
      'Quem digitar o código vê sua posição e velocidade durante as viagens, e as fotos da via tiradas a partir daí. Você pode remover a pessoa quando quiser.',
    create: 'Criar código',
    failure: 'O código não foi criado',
    instructions: 'Envie para uma pessoa de confiança. Ela digita o código na aba Família do app.',
    expiry: 'Uso único, válido até {{expiry}}',
    share: 'Enviar código',
    shareFailure: 'O código não foi enviado',
    shareText:
      'Acompanhe minhas viagens ao vivo no Dashcam GPS. Abra a aba Família, toque em “Digitar um código” e use {{code}} (vale por 24 horas).',
    done: 'Pronto',
  },
  openInvite: {
    title: 'Convite pendente',
    subtitle: 'Código não usado',
    label: 'Cancelar o convite pendente',
    question: 'Cancelar o convite?',
    message: 'Todos os códigos que você criou e ainda não foram usados deixam de valer.',
    confirm: 'Cancelar convite',
    decline: 'Manter convite',
    failure: 'O código continua valendo',
  },
  enterCode: {
    title: 'Digitar um código',
    message: 'Peça o código a quem você quer acompanhar.',
    label: 'Código de convite',
    confirm: 'Acompanhar',
    failure: 'Você ainda não está acompanhando',
  },
  name: {
    title: 'Alterar seu nome',
    label: 'Seu nome',
    hint: 'É assim que sua família vê você.',
    invalid: 'Digite seu nome.',
    confirm: 'Salvar',
    failure: 'Seu nome não foi salvo',
  },
  remove: {
    label: 'Remover {{name}}',
    question: 'Remover {{name}}?',
    message: 'A pessoa deixa de ver sua posição e suas fotos na hora.',
    confirm: 'Remover',
    failure: '{{name}} ainda pode ver você',
  },
  leave: {
    question: 'Deixar de acompanhar {{name}}?',
    message: 'Para voltar a acompanhar, você vai precisar de um novo código de convite.',
    confirm: 'Deixar de acompanhar',
    failure: 'Você ainda acompanha {{name}}',
  },
  failures: {
    malformed_code: 'O código tem 9 caracteres, entre letras e números.',
    invalid_code: 'Código errado, já usado ou expirado. Confira ou peça outro.',
    own_invite: 'Este código é seu. Envie para quem vai acompanhar você.',
    quota_exceeded:
      'Cada conta pode acompanhar 10 pessoas e ser vista por 10. Alguém precisa sair antes.',
    plan_required: 'Para convidar, é preciso ter o plano Pro.',
    rate_limited: 'Muitas tentativas. Tente de novo mais tarde.',
  },
};
