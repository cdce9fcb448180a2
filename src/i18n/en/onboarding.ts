export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  welcome: {
    title: 'Your phone is now a dashcam',
    action: 'Get started',
    recordTitle: 'One tap records the trip',
    recordMessage: 'Video and route, on a loop that never fills up.',
    eventsTitle: 'Important moments are kept',
    eventsMessage: 'A crash saves the seconds before and after.',
    privacyTitle: 'Private by default',
    privacyMessage: 'No ads, no tracking, no account needed.',
  },
  permissions: {
    title: 'A few permissions first',
    message: 'Your phone will ask for each one. Only location is required.',
  },
  backgroundLocation: {
    title: 'Keep the route going',
    skip: 'Not now',
  },
  vehicle: {
    title: 'How do you\nget around?',
    message: 'The dashboard and crash detection adapt to your vehicle. You can change it later.',
    bicycle: 'Distance and climb',
    boat: 'Knots and heading',
    flight: 'Altitude and lift',
  },
  account: {
    title: 'You’re ready to record',
    message:
      'Without an account, everything stays on this phone. A free account backs up your route and important moments.',
    signedInMessage: 'Your route and important moments are backed up to your account.',
    continueAsGuest: 'Continue without account',
    emergencyTitle: 'This app does not call emergency services',
    emergencyMessage: 'It keeps the evidence. After a crash, call for help yourself.',
  },
} as const;
