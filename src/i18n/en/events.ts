export const events = {
  title: 'Important moments',
  kinds: {
    impact: 'Impact',
    fall: 'Fall',
    sudden_stop: 'Sudden stop',
    manual: 'Saved by you',
    phone_drop: 'Phone dropped',
    minor_shock: 'Bump',
  },
  saveMoment: 'Save moment',
  notice: {
    saved: 'Important moment saved',
    notSaved: 'This moment could not be saved',
    notSavedMessage: 'The phone’s storage may be full.',
  },
  recentCrash: {
    title: '{{kind}} at {{time}}',
    message: 'Review it or export the evidence.',
    action: 'View',
  },
  unknownPlace: 'No GPS position',
  uploadStates: {
    local: 'On this phone only',
    saving: 'Saving video',
    pending: 'Waiting to upload',
    offline: 'Waiting for network',
    paused: 'Backup paused',
    turned_off: 'Backup is off',
    uploading: 'Uploading {{percent}}%',
    failed: 'Upload failed',
    done: 'Backed up',
    done_without_clip: 'Backed up, no video',
  },
  cloudExpiry: 'until {{date}}',
  retry: 'Retry',
  retryLabel: 'Retry uploading the moment at {{time}}',
  retention: {
    account:
      'Kept in the cloud for {{dayCount}} days, and on the phone that recorded them until you delete them.',
    guest: 'Kept on this phone until you delete them.',
  },
  signIn: {
    title: 'Free backup',
    message: 'Keep the evidence even if you lose this phone.',
    action: 'Sign in',
  },
  backupOff: {
    title: 'Cloud backup is off',
    message: 'New moments stay on this phone only.',
    action: 'Turn on',
  },
  empty: {
    title: 'No important moments',
    message:
      'A crash, a fall or a sudden stop during a trip is saved here, with video from 10 seconds before to 10 seconds after.',
    restore: 'New phone? Sign in',
  },
  cloudUnreachable:
    'There are no moments on this phone, and those in the cloud could not be loaded.',
  deletion: {
    title: 'Delete this moment?',
    local: 'Its clip and measurements are deleted from this phone. This cannot be undone.',
    cloud:
      'Its clip and measurements are deleted from this phone and from the cloud. This cannot be undone.',
    failed: 'It could not be deleted. Please try again.',
  },
} as const;
