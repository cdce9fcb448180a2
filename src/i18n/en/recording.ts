export const recording = {
  notification: {
    title: 'Logging your route',
    body: 'Video is recorded only while the app is open.',
    bodyWithoutAccelerometer:
      'Video and impact detection work only while the app is open. Sudden stops are still detected.',
  },
  status: {
    recording: 'REC {{elapsedTime}}',
    starting: 'Starting camera',
    route_only: 'Route only {{elapsedTime}}',
  },
  locked: 'Locked',
  road: 'Road',
  cabin: 'Cabin',
  searchingGps: 'Searching for GPS',
  stop: {
    hold: 'Hold to stop',
    action: 'Stop trip',
    saving: 'Saving trip…',
  },
  figures: {
    speed: 'Speed',
    altitude: 'Altitude',
    distance: 'Distance',
    climb: 'Climb',
    topSpeed: 'Top speed',
    heading: 'Heading',
    groundSpeed: 'Ground speed',
    aboveLaunch: 'Above launch',
    verticalSpeed: 'Vertical speed',
  },
  /** Sixteen points, clockwise from north. */
  compassPoints: 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW',
  warnings: {
    camera_paused: 'Camera paused — route still logging',
    camera_denied: 'No camera access — route only',
    camera_failed: 'Restarting camera — route still logging',
    device_full: 'Phone is full — logging the route only',
    battery_low: 'Battery low — plug in to record video again',
    overheated: 'Phone too hot — video is off until it cools',
    all_protected: 'Storage is full of protected video — recording at 720p',
    heat_reduced: 'Phone is hot — recording lighter video',
    cabin_failed: 'Cabin camera stopped — road only',
    audio_interrupted: 'Microphone in use — video has no sound',
    location_off: 'Location is off — no route is logged',
    route_unsaved: 'No room to save the route — free up storage',
  },
  report: {
    preventGaps: 'Keep this from happening',
    done: 'Got it',
    duration: 'Time',
    video: 'Video',
    saved: {title: 'Trip saved', message: '{{distance}} · {{duration}}'},
    unsaved: {
      title: 'Free up storage to finish saving',
      message:
        'Your phone is full, so the end of this trip is not saved yet. Keep this app running and delete something: saving finishes by itself.',
    },
    recovered: {
      title: 'Your last trip was recovered',
      message: 'The app closed during the trip. What was recorded up to {{time}} is saved.',
      damaged_one: '{{count}} video was damaged and cannot be played.',
      damaged_other: '{{count}} videos were damaged and cannot be played.',
    },
    background_gap: {
      title: 'Trip saved, with a gap',
      message:
        'No position arrived for {{duration}} while the app was in the background. If you were not in a tunnel or garage, battery saving may have stopped it.',
    },
  },
} as const;
