export const plans = {
  title: 'Plans',
  names: {free: 'Free plan', essential: 'Essential', pro: 'Pro', trial: 'Pro trial'},
  current: {
    daysLeft_one: 'day left',
    daysLeft_other: 'days left',
    trial: 'No card needed. You are never charged automatically.',
    free: 'Recording, history and the backup of important moments are free for good.',
    activeUntil: 'Active until {{date}}',
  },
} as const;
