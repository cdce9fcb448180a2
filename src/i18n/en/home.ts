export const home = {
  tab: 'Home',
  ready: 'Ready to record',
  start: 'Start',
  startFailed: {
    title: 'The trip could not start',
    message: 'Free up some storage on this phone and try again.',
  },
  dualCamera: 'Two cameras',
  routeOnly: 'Route only',
  gpsSearching: 'Finding GPS',
  gpsAccuracy: 'GPS ±{{accuracy}}',
  gpsReady: 'GPS ready',
  storage: {
    label: 'Storage used',
    remaining: '{{size}} left',
    remainingTime: 'about {{duration}} before looping',
    looping: 'new video replaces the oldest',
  },
  hints: {
    freeSpace: 'Free up',
    cameraOff: {title: 'Camera is off', message: 'Trips log the route without video.'},
    all_protected: {
      title: 'Full of protected video',
      message: 'Recording drops to 720p. Raise the cap or delete some.',
    },
    device_full: {
      title: 'This phone is full',
      message: 'Trips log the route without video until you free up space.',
    },
  },
  locationOff: {
    title: 'Location is off',
    permission:
      'Your route, your speed and the place of a crash all come from GPS. Allow precise location to start recording.',
    service:
      'Your route, your speed and the place of a crash all come from GPS. Turn on location in your phone’s settings to start recording.',
    allow: 'Allow location',
  },
} as const;
