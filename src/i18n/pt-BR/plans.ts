import type {plans as en} from '../en/plans';
import type {Translation} from '../translation';

export const plans: Translation<typeof en> = {
  title: 'Planos',
  trial: 'Pro grátis',
  guest: 'Sem conta',
  products: {monthly: '{{plan}} mensal', yearly: '{{plan}} anual'},
  stores: {app_store: 'App Store', play_store: 'Play Store'},
  current: {
    daysLeft_one: 'dia restante',
    daysLeft_other: 'dias restantes',
    trial: 'Sem cartão. Nada é cobrado automaticamente.',
    guest: 'Contas novas ganham 30 dias de Pro, sem cartão.',
    free: 'Gravação, histórico e backup de rotas e momentos importantes são grátis.',
    paidUntil: 'Pago até {{date}}.',
    renews: 'O {{product}} será renovado em {{date}}.',
    changes: '{{product}} até {{date}}. Depois, {{nextProduct}}.',
    ends: 'O {{product}} termina em {{date}}. Não haverá nova cobrança.',
    grace: 'A renovação não foi paga. Atualize o pagamento até {{date}} para manter o {{product}}.',
    suspended:
      'O {{product}} está pausado ou sem pagamento. Retome ou atualize o pagamento na loja.',
  },
  period: 'Período de cobrança',
  periods: {monthly: 'Mensal', yearly: 'Anual'},
  pricePeriods: {monthly: '/mês', yearly: '/ano'},
  saving: '{{savingPercent}}% off',
  benefits: {
    essential: 'Tudo do Essencial',
    retention: '{{dayCount}} dias de rotas e fotos na nuvem',
    dualCamera: 'Câmeras da via e da cabine juntas',
    familyLive: 'A família acompanha ao vivo',
    lightCopies: 'Cópias de vídeo pelo Wi-Fi',
    shareLinks: 'Compartilhe rotas por link',
  },
  choose: 'Assinar o {{plan}}',
  isCurrent: 'Seu plano',
  isScheduled: 'Começa na próxima renovação',
  billingNotes: {
    duringTrial: 'Cobrado hoje, mesmo no período grátis.',
    upgrade: 'Começa agora. O tempo já pago vira crédito.',
    change: 'Começa na próxima renovação. Nada a pagar hoje.',
  },
  restore: 'Restaurar compras',
  manage: 'Gerenciar assinatura',
  manageShort: 'Gerenciar',
  dismiss: 'Entendi',
  renewalTerms: {
    app_store:
      'Uma nova assinatura é cobrada hoje na sua Conta Apple, mesmo no período grátis, e é renovada automaticamente pelo preço indicado, a menos que você cancele até 24 horas antes do fim do período.',
    play_store:
      'Uma nova assinatura é cobrada hoje pelo Google Play, mesmo no período grátis, e é renovada automaticamente pelo preço indicado até você cancelar no Google Play.',
  },
  freeUse: 'Você pode continuar gravando sem plano. Duas câmeras exigem um celular compatível.',
  banners: {
    offline: {title: 'Sem conexão', message: 'Conecte-se para escolher um plano.'},
    unavailable: {
      title: 'A loja está indisponível',
      message: 'Confira se há uma conta ativa na loja de apps deste celular.',
    },
    pending: {
      title: 'Pagamento pendente',
      message: 'Seu plano começa assim que a loja receber o pagamento.',
    },
    unconfirmed: {
      title: 'Confirmando sua compra',
      message: 'Ela está registrada na loja. Não precisa comprar de novo.',
    },
  },
  outcomes: {
    purchased: {
      title: 'Você assinou o {{product}}',
      message: 'Obrigado. Seu plano já está valendo.',
    },
    scheduled: {
      title: 'O {{nextProduct}} começa em {{date}}',
      message: 'Até lá você continua com o {{product}}, e não há nada a pagar hoje.',
    },
    restored: {title: 'Compra restaurada', message: 'O {{product}} está ativo nesta conta.'},
    already_subscribed: {
      title: 'Você já tem o {{product}}',
      message: 'Ele está ativo nesta conta. Não houve nova cobrança.',
    },
    nothing_to_restore: {
      title: 'Nenhuma assinatura encontrada',
      message: 'Confira se este celular usa a conta da loja que fez a compra.',
    },
    cancelled: {
      title: 'Compra cancelada',
      message: 'Nada foi cobrado, e seu plano continua o mesmo.',
    },
    pending: {
      title: 'Aguardando seu pagamento',
      message: 'Seu plano começa automaticamente quando a loja receber o pagamento ou a aprovação.',
    },
    unconfirmed: {
      title: 'Estamos confirmando sua compra',
      message: 'Seu plano muda assim que a loja confirmar. Não precisa comprar de novo.',
    },
    failed: {
      title: 'A compra não foi concluída',
      message: 'Seu plano continua o mesmo. Confira a forma de pagamento na loja e tente de novo.',
    },
    unavailable: {
      title: 'Compras indisponíveis no momento',
      message: 'Nada foi cobrado. Tente de novo mais tarde.',
    },
    unreachable: {
      title: 'Sem resposta do servidor',
      message: 'Nada foi cobrado. Confira a conexão e tente de novo.',
    },
    other_account: {
      title: 'Esta assinatura é de outra conta',
      message:
        'A conta da loja deste celular já paga um plano de outro e-mail. Entre com esse e-mail para usá-lo.',
    },
    other_store: {
      title: 'Você já paga pela {{store}}',
      message:
        'Seu plano também vale neste celular. Altere por lá, ou cancele e assine aqui quando ele terminar.',
    },
    other_store_account: {
      title: 'Outra conta da loja paga seu plano',
      message: 'Para alterá-lo sem pagar duas vezes, entre na {{store}} com essa conta.',
    },
    suspended: {
      title: 'Sua assinatura está suspensa',
      message: 'Antes, retome, atualize a forma de pagamento ou cancele na loja.',
    },
  },
  ended: {
    trial: 'Seu período de Pro grátis terminou',
    essential: 'Seu plano Essencial terminou',
    pro: 'Seu plano Pro terminou',
    toFree: 'Gravação e backup de batidas continuam grátis.',
    toPlan: 'Seu plano Essencial continua.',
    action: 'Ver planos',
  },
};
