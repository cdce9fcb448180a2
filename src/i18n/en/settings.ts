export const settings = {
  title: 'Settings',
  saveFailed: {
    title: 'The change was not saved',
    message: 'Free up some storage on this phone and try again.',
  },
  recording: {
    title: 'Recording',
    appliesToNextTrip: 'A new vehicle applies from your next trip.',
    vehicle: 'Vehicle',
    videoQuality: 'Video quality',
    '1080p': 'Sharpest number plates · {{size}} an hour',
    '720p': 'Less heat and storage · {{size}} an hour',
    microphone: 'Record sound',
    microphoneDenied: 'Allow the microphone under Permissions',
    dualCamera: 'Road and cabin cameras',
  },
  sensitivity: {
    title: 'Event sensitivity',
    low: 'Low',
    medium: 'Medium',
    high: 'High',
    footnote: 'A shock above {{thresholdG}} g is saved as an important moment.',
  },
  storage: {
    title: 'Storage',
    cap: 'Storage cap',
    usage: '{{used}} of {{cap}} used',
    message:
      'At the cap, new video replaces the oldest. Protected videos and important moments are never replaced.',
    duration: 'About {{duration}} of video',
    overwriteWarning: 'Up to {{size}} of your oldest video will be deleted',
    save: 'Set to {{cap}}',
  },
  general: {
    title: 'General',
    units: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
    unitsMessage: 'Boats always use knots and nautical miles.',
    language: 'Language',
    systemLanguage: 'Automatic',
    systemLanguageDescription: 'Follows your phone',
  },
  access: 'Access and data',
  backgroundLogging: {
    title: 'Background logging',
    message:
      'Video pauses when you leave the app, but the route keeps logging. Some phones stop it to save battery, which leaves gaps.',
    stepsTitle: 'On this phone',
    footnote: 'Menu names vary between versions.',
    steps: {
      apple: [
        'In Settings, choose Location, then Always, and keep Precise Location on.',
        'Don’t swipe the app away during a trip: that ends it.',
      ],
      android: [
        'In the app’s settings, open Battery and choose Unrestricted.',
        'Keep Battery Saver off during a trip.',
      ],
      xiaomi: [
        'In the app’s settings, turn on Autostart.',
        'Open Battery saver and choose No restrictions.',
        'In recent apps, hold Dashcam GPS and tap the padlock.',
      ],
      vivo: [
        'In the app’s settings, open Battery and allow high background power use.',
        'Under Permissions, turn on Autostart.',
        'In recent apps, pull Dashcam GPS down and tap the padlock.',
      ],
      oppo: [
        'In the app’s settings, open Battery usage and allow background activity.',
        'On the same screen, allow auto launch.',
        'In recent apps, open the menu of Dashcam GPS and tap Lock.',
      ],
      samsung: [
        'In the app’s settings, open Battery and choose Unrestricted.',
        'In Settings, open Battery, then Background usage limits.',
        'Remove Dashcam GPS from Sleeping apps and Deep sleeping apps.',
      ],
      huawei: [
        'In Settings, open Battery, then App launch.',
        'Switch Dashcam GPS to Manage manually.',
        'Turn on Auto-launch and Run in background.',
      ],
    },
  },
} as const;
