export const sharing = {
  title: 'Share a route',
  settingsRow: 'Shared links',
  from: 'From',
  to: 'To',
  create: 'Create link',
  uploading: 'Uploading your route',
  footnote: 'Anyone with the link sees the route, never videos, photos or your email.',
  offline: 'Reconnect to create or cancel a link.',
  guest: {
    title: 'Send your route as a link',
    message:
      'It opens in any browser and expires on its own. Sign in to share: a new account includes 30 days of Pro, with no card.',
  },
  upgrade: {
    title: 'Share routes with Essential',
    message: 'Send a link that opens in any browser and expires on its own. Pro includes it too.',
  },
  backupOff: {
    title: 'Cloud backup is off',
    message: 'A link shows the route in your cloud. Turn on backup to share one.',
    action: 'Turn on',
  },
  expiredDay: {
    title: 'That day is no longer in the cloud',
    message: 'You can share routes from the last {{dayCount}} days.',
  },
  future: {
    title: 'This period isn’t over yet',
    message: 'The link will show your route as you travel, until the period ends.',
  },
  hideEnds: {
    title: 'Hide the first and last {{radiusM}} m',
    subtitle: 'Of each trip',
  },
  preview: {
    empty: 'No route to show in this period',
    failed: 'The preview could not be drawn',
  },
  guestTrips: {
    title_one: '{{count}} trip is only on this phone',
    title_other: '{{count}} trips are only on this phone',
    message_one: 'The link leaves it out until you back it up.',
    message_other: 'The link leaves them out until you back them up.',
    action: 'Include',
  },
  expiry: {
    title: 'Link expires after',
    hour: '1 h',
    day: '24 h',
    week: '7 d',
    period_end: 'Period end',
  },
  failures: {
    title: 'The link was not created',
    route_not_uploaded:
      'Your latest route could not be uploaded. Check your connection and try again.',
    request_failed: 'Check your connection and try again.',
    plan_required: 'Links need the Essential or Pro plan.',
    quota_exceeded: 'You have too many active links. Cancel one and try again.',
  },
  links: {
    title: 'Active links',
    empty: 'You have no active links.',
    offline: 'Your links will appear when you’re back online.',
    loadFailed: 'Your links could not be loaded',
    shareLabel: 'Send the link for {{period}}',
    cancelLabel: 'Cancel the link for {{period}}',
    cancelled: 'Link cancelled',
    cancelFailed: 'The link could not be cancelled',
    expiresIn: {
      minute_one: 'Expires in {{count}} minute',
      minute_other: 'Expires in {{count}} minutes',
      hour_one: 'Expires in {{count}} hour',
      hour_other: 'Expires in {{count}} hours',
      day_one: 'Expires in {{count}} day',
      day_other: 'Expires in {{count}} days',
    },
  },
} as const;
