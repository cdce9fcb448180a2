export const permissions = {
  title: 'Permissions',
  allow: 'Allow',
  allowNamed: 'Allow: {{name}}',
  allowed: 'Allowed',
  camera: {name: 'Camera', reason: 'Films the road while this app is on screen.'},
  microphone: {name: 'Microphone', reason: 'Adds sound to your videos.'},
  location: {name: 'Precise location', reason: 'Logs your route, speed and altitude.'},
  notifications: {name: 'Notifications', reason: 'Shows that a trip is still logging.'},
  bluetooth: {name: 'Bluetooth', reason: 'Reads the engine through an OBD-II adapter.'},
  backgroundLocation: {
    name: 'Location all the time',
    reason:
      'Dashcam GPS collects location data to log your route during a trip, even when the app is closed or not in use.',
    limit: 'It stops when you end the trip, and is never used for ads.',
  },
} as const;
