export const formCheck = {
  title: 'Form check',
  cadenceUnit: 'steps/min',
  privacy: 'Analysed on this phone, never uploaded.',
  guide: {
    title: 'See how you run',
    intro:
      'Film {{seconds}} seconds from the side to get your cadence, symmetry and what to try next.',
    setupLabel: 'Where you will run',
    open: 'Set up the camera',
    distance: { km: '5–8 m', mi: '15–25 ft' },
    phone: {
      title: 'Prop up your phone',
      detail: 'On its side at about hip height, screen facing you, in good light.',
    },
    outdoors: {
      label: 'Run past',
      position: {
        title: 'Go {{distance}} away',
        detail: 'You have to fit from head to feet, with nobody else in the picture.',
      },
      run: {
        title: 'Run past, again and again',
        detail: 'Side-on at your easy pace. Turn around outside the picture.',
      },
    },
    treadmill: {
      label: 'Treadmill',
      position: {
        title: 'Film the treadmill side-on',
        detail: 'You have to fit from head to feet, with nobody else in the picture.',
      },
      run: {
        title: 'Run at your easy pace',
        detail: 'Start the countdown first, then step on and get up to speed.',
      },
    },
  },
  denied: {
    title: 'Camera access is off',
    message:
      'A form check films {{seconds}} seconds of your running, without sound. Allow the camera for Pacelight in Settings.',
  },
  history: {
    trendTitle: 'Cadence trend',
    trendCaption: 'Your last {{total}} checks',
    trendSummary: 'Cadence in steps per minute, oldest check first: {{values}}.',
    title: 'Your checks',
    symmetry: 'Symmetry {{value}} ± {{margin}}',
    showMore: 'Show earlier checks',
  },
  change: {
    up: 'Up {{difference}} since {{date}}',
    down: 'Down {{difference}} since {{date}}',
    same: 'Same as {{date}}',
  },
  capture: {
    framingTitle: 'Frame your whole body',
    framingHint: 'Head and feet inside the corners.',
    rotateHint: 'Turn the phone on its side to fit more steps.',
    start: 'Start {{seconds}} s countdown',
    countdown: 'Get into position',
    recording: 'Keep running',
    recordingLabel: 'Recording, {{seconds}} seconds left',
  },
  analysis: {
    title: 'Reading your stride',
    message: 'You can stop running. Keep Pacelight open while it goes through the clip.',
    progressLabel: 'Analysis {{percent}} done',
  },
  failure: {
    poorLight: {
      title: 'Try again with more light',
      message:
        'The clip was too dark to follow you. Film in daylight or a bright room, with the light behind the phone.',
    },
    noRunner: {
      title: 'Try again with more light',
      message:
        'We couldn’t find a runner in the clip. Keep your whole body in view, and wear something that stands out from the background.',
    },
    movingCamera: {
      title: 'Keep the phone still',
      message:
        'The picture moved, which would give a wrong number. Lean the phone on something solid, not in a hand or on the treadmill.',
    },
    tooFewSteps: {
      title: 'We need a few more steps',
      message:
        'There wasn’t enough steady running to count. Keep running side-on with your whole body in view, and pass the phone more often.',
    },
    interrupted: {
      title: 'The clip was cut short',
      message:
        'A check needs the full {{seconds}} seconds. Keep Pacelight open and leave the phone as it is until the ring closes.',
    },
    cameraUnavailable: {
      title: 'The camera didn’t start',
      message: 'Close any other app that is using the camera, then try again.',
    },
    processingFailed: {
      title: 'We couldn’t finish this check',
      message:
        'The clip could not be read or saved. Check that your phone has some free storage, then film again.',
    },
  },
  result: {
    cadence: 'Cadence',
    stepCount_one: '{{count}} step seen',
    stepCount_other: '{{count}} steps seen',
    symmetry: 'Left/right symmetry',
    estimate: 'Estimate',
    symmetryRange:
      'Probably between {{low}} and {{high}}. At 100%, both feet stay on the ground equally long.',
    fewSteps: 'A treadmill, or more passes, narrows this range.',
    tipsTitle: 'For your next run',
    play: 'Play',
    pause: 'Pause',
    slowMotion: 'Slow motion',
    normalSpeed: 'Normal speed',
    clipMissing: 'This clip is no longer on the phone. Your results are still here.',
    delete: 'Delete check',
    deleteTitle: 'Delete this check?',
    deleteMessage: 'The results and the clip are removed from this phone. You can’t undo this.',
    deleted: 'Check and clip deleted',
  },
  tips: {
    raiseCadence: {
      title: 'Try slightly quicker steps',
      message:
        'You took {{cadence}} steps a minute. Try {{targetCadence}} for a minute at a time, at the same pace. Shorter steps land more softly.',
    },
    keepCadence: {
      title: 'Keep this rhythm',
      message:
        '{{cadence}} steps a minute is a light, quick rhythm. Try to hold it when you get tired.',
    },
    reduceBounce: {
      title: 'Run forwards, not upwards',
      message:
        'You rise and fall by about {{percent}} of your height with each step. Picture a low ceiling, and land quietly.',
    },
    keepBounce: {
      title: 'Stay this smooth',
      message:
        'You rise and fall by only about {{percent}} of your height, so your effort carries you forwards.',
    },
    unevenContact: {
      title: 'Check your balance again',
      message:
        'One foot seems to stay down about {{percent}} longer. Film again on level ground. If it repeats, or anything hurts, see a physiotherapist.',
    },
  },
};
