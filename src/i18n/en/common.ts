export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  retry: 'Try again',
  loading: 'Loading',
  today: 'Today',
  yesterday: 'Yesterday',
  openSystemSettings: 'Open Settings',
  seePlans: 'See plans',
  touchLocked: 'Locked while moving',
  vehicles: {
    car: 'Car',
    motorcycle: 'Motorcycle',
    truck: 'Truck',
    bicycle: 'Bicycle',
    boat: 'Boat',
    flight: 'Free flight',
  },
  error: {title: 'Something went wrong', message: 'This could not be loaded. Please try again.'},
  offline: {title: 'You’re offline', message: 'Connect to the internet and try again.'},
  map: {label: 'Map', unavailable: 'Map unavailable'},
  launchFailure: {
    title: 'The app could not start',
    message:
      'Your recordings are still on this phone. If the phone is full, free up some storage and try again.',
  },
  renderFailure: {
    title: 'This screen stopped working',
    message: 'Your recordings are safe, and a running trip keeps logging its route.',
  },
} as const;
