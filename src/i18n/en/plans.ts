export const plans = {
  title: 'Plans',
  trial: 'Pro trial',
  guest: 'No account',
  products: {monthly: '{{plan}} monthly', yearly: '{{plan}} yearly'},
  stores: {app_store: 'the App Store', play_store: 'Google Play'},
  current: {
    daysLeft_one: 'day left',
    daysLeft_other: 'days left',
    trial: 'No card needed. You are never charged automatically.',
    guest: 'New accounts get 30 days of Pro, with no card.',
    free: 'Recording, history and the backup of routes and important moments are free.',
    paidUntil: 'Paid until {{date}}.',
    renews: '{{product}} renews on {{date}}.',
    changes: '{{product}} until {{date}}, then {{nextProduct}}.',
    ends: '{{product}} ends on {{date}}. You won’t be charged again.',
    grace: 'The renewal wasn’t paid. Update your payment method by {{date}} to keep {{product}}.',
    suspended: '{{product}} is paused or unpaid. Resume it or update your payment in the store.',
  },
  period: 'Billing period',
  periods: {monthly: 'Monthly', yearly: 'Yearly'},
  pricePeriods: {monthly: '/month', yearly: '/year'},
  saving: 'Save {{savingPercent}}%',
  benefits: {
    essential: 'Everything in Essential',
    retention: '{{dayCount}} days of cloud routes and photos',
    dualCamera: 'Road and cabin cameras together',
    familyLive: 'Family can follow you live',
    lightCopies: 'Video copies over Wi-Fi',
    shareLinks: 'Share routes by link',
  },
  choose: 'Choose {{plan}}',
  isCurrent: 'Your plan',
  isScheduled: 'Starts at your next renewal',
  billingNotes: {
    duringTrial: 'Charged today, even during your trial.',
    upgrade: 'Starts now. The time you’ve paid for is credited.',
    change: 'Starts at your next renewal. Nothing to pay today.',
  },
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  manageShort: 'Manage',
  dismiss: 'Got it',
  renewalTerms: {
    app_store:
      'A new subscription is charged to your Apple Account today, even during the trial, and renews automatically at the price shown unless you cancel at least 24 hours before the period ends.',
    play_store:
      'A new subscription is charged through Google Play today, even during the trial, and renews automatically at the price shown until you cancel it in Google Play.',
  },
  freeUse: 'You can keep recording without a plan. Two cameras need a compatible phone.',
  banners: {
    offline: {title: 'You’re offline', message: 'Connect to the internet to choose a plan.'},
    unavailable: {
      title: 'The store isn’t available',
      message: 'Check that this phone is signed in to its app store.',
    },
    pending: {
      title: 'Payment pending',
      message: 'Your plan starts as soon as the store receives it.',
    },
    unconfirmed: {
      title: 'Confirming your purchase',
      message: 'It’s safe with the store. There’s no need to buy again.',
    },
  },
  outcomes: {
    purchased: {title: 'You’re on {{product}}', message: 'Thank you. Your plan is ready to use.'},
    scheduled: {
      title: '{{nextProduct}} starts on {{date}}',
      message: 'You keep {{product}} until then, and there’s nothing to pay today.',
    },
    restored: {title: 'Purchase restored', message: '{{product}} is active on this account.'},
    already_subscribed: {
      title: 'You already have {{product}}',
      message: 'It’s active on this account. You weren’t charged again.',
    },
    nothing_to_restore: {
      title: 'No subscription found',
      message: 'Check that this phone uses the store account that made the purchase.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You weren’t charged, and your plan is unchanged.',
    },
    pending: {
      title: 'Waiting for your payment',
      message:
        'Your plan starts automatically once the store receives the payment or its approval.',
    },
    unconfirmed: {
      title: 'We’re confirming your purchase',
      message: 'Your plan updates as soon as the store confirms it. There’s no need to buy again.',
    },
    failed: {
      title: 'That didn’t go through',
      message: 'Your plan is unchanged. Check your payment method in the store and try again.',
    },
    unavailable: {
      title: 'Purchases aren’t available right now',
      message: 'You weren’t charged. Try again later.',
    },
    unreachable: {
      title: 'Couldn’t reach the server',
      message: 'You weren’t charged. Check your connection and try again.',
    },
    other_account: {
      title: 'This subscription is on another account',
      message:
        'This phone’s store account already pays for a plan under another email. Sign in with that email to use it.',
    },
    other_store: {
      title: 'You already pay through {{store}}',
      message:
        'Your plan works on this phone too. Change it there, or cancel it and subscribe here when it ends.',
    },
    other_store_account: {
      title: 'Another store account pays for your plan',
      message: 'To change it without paying twice, sign in to {{store}} with that account.',
    },
    suspended: {
      title: 'Your subscription is on hold',
      message: 'Resume it, update your payment method or cancel it in the store first.',
    },
  },
  ended: {
    trial: 'Your Pro trial has ended',
    essential: 'Your Essential plan has ended',
    pro: 'Your Pro plan has ended',
    toFree: 'Recording and crash backup stay free.',
    toPlan: 'Your Essential plan continues.',
    action: 'See plans',
  },
} as const;
