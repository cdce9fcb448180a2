/** Where a subscriber changes or cancels a subscription, by store. */
export const SUBSCRIPTION_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
} as const;
