export const storage = {
  open: 'Free up space',
  title: 'Storage',
  used: 'In use',
  remaining: '{{duration}} of recording before the oldest video is overwritten.',
  full: 'New recordings overwrite the oldest unprotected video.',
  all_protected:
    'Protected videos and important moments fill the space, so trips record at 720p and keep only their last minute. Raise the cap or delete some.',
  device_full:
    'This phone is almost out of space, so trips have no video. Delete recordings here, or other files and apps in the phone’s settings.',
  free: 'Free up',
  freeLabel: 'Free up: {{category}}',
  categories: {
    loopVideo: {
      title: 'Trip videos',
      description: 'The oldest are overwritten when space runs out.',
      question: 'Delete the unprotected videos?',
      consequence: 'Routes, photos, protected videos and important moments stay.',
    },
    protectedVideo: {
      title: 'Protected videos',
      description: 'Kept by you or after a crash. Never overwritten.',
      question: 'Delete the protected videos?',
      consequence:
        'They may be the only full-quality record of a crash, so export what you need first. The clips of important moments stay.',
    },
    eventClip: {
      title: 'Important moments',
      description: 'The clip of each moment. Never overwritten.',
      question: 'Delete the clips from this phone?',
      consequence:
        'Export the evidence you need first. The time, place and measurements of each moment stay.',
    },
    photo: {
      title: 'Photos',
      description: 'One a minute, for Day Play and thumbnails.',
      question: 'Delete the photos from this phone?',
      consequence: 'Routes and videos stay.',
    },
  },
  footnote:
    'Freeing space leaves the cloud as it is. It skips a running trip, clips waiting to upload and other accounts’ recordings.',
  confirm: 'Delete {{size}}',
  unbacked_one: '{{count}} file has no copy in the cloud and will be lost for good.',
  unbacked_other: '{{count}} files have no copy in the cloud and will be lost for good.',
  backedUp: 'Copies in the cloud stay until they expire.',
  freed: '{{size}} freed',
  failed: 'Some files could not be deleted. Please try again.',
} as const;
