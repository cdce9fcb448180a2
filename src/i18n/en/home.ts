export const home = {
  tab: 'Home',
} as const;
