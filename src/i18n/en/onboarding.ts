export const onboarding = {
  appName: 'Dashcam GPS',
} as const;
