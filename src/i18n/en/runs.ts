export const runs = {
  title: 'Runs',
  addRun: 'Add run',
  eyebrow: {
    imported_one: '{{count}} run from {{store}}',
    imported_other: '{{count}} runs from {{store}}',
    manual: 'Your running log',
  },
  formCheckHint: 'Film 20 seconds, get tips',
  week: {
    current: 'This week',
    previous: 'Last week',
    summary_one: '{{count}} run · {{duration}}',
    summary_other: '{{count}} runs · {{duration}}',
  },
  row: {
    morning: 'Morning run',
    afternoon: 'Afternoon run',
    evening: 'Evening run',
    night: 'Night run',
    manual: 'Added run',
    estimate: 'Estimate',
    noDistance: 'No distance recorded',
    heartRate: 'average heart rate {{bpm}}',
  },
  empty: {
    title: 'No runs yet',
    action: 'Add your first run',
    connected:
      'Record a run with a watch or app that shares with {{store}}, and it shows up here by itself.',
    manual: 'Add your latest run to start your log. It takes a few seconds.',
  },
  health: {
    stores: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
    notAsked: {
      title: 'Let your runs log themselves',
      message: 'Connect {{store}} to bring in the runs from your watch. They stay on this phone.',
      action: 'Connect {{store}}',
    },
    denied: {
      title: 'Access to {{store}} is off',
      message: 'You will need to add your runs by hand until you allow it.',
    },
    unavailable: {
      title: '{{store}} is not available',
      message:
        'It is missing from this phone, or needs an update. You can still add your runs by hand.',
    },
    readFailed: {
      title: '{{store}} did not answer',
      message: 'Your saved runs are safe, but the newest may be missing.',
    },
    importing: {
      title: 'Bringing in your runs',
      waiting: 'Reading {{store}}…',
      progress_one: '{{count}} run read so far',
      progress_other: '{{count}} runs read so far',
    },
  },
  form: {
    date: 'Date',
    startTime: 'Start time',
    distance: 'Distance',
    duration: 'Duration',
    durationHint: 'Like 45 min or 1:05:30',
    avgHr: 'Average heart rate',
    bpm: 'bpm',
    pace: 'Average pace',
    paceHint: 'Enter a distance and a duration',
    paceDetail: '{{distance}} in {{duration}}',
    estimate:
      'Filled in from your plan. Saved as it is, it counts as an estimate and sets no personal best.',
    save: 'Save run',
    saved: '{{distance}} run added',
    updated: 'Run updated',
    duplicate: {
      title: 'Is this the same run?',
      message:
        'You already have a {{distance}} run on {{date}}. Adding it again would count it twice.',
      confirm: 'Add as another run',
    },
    errors: {
      date: {
        invalid: 'Choose the day you ran.',
        future: 'That day has not come yet.',
        tooOld: 'That date is too long ago.',
      },
      startTime: {
        invalid: 'Enter a time like 07:30.',
        future: 'A run that starts then has not ended yet.',
      },
      distance: {
        required: 'Enter how far you ran.',
        invalid: 'Enter a number, like 8 or 8.5.',
        tooShort: 'A run is at least {{minDistance}}.',
        tooLong: 'A run can be up to {{maxDistance}}.',
      },
      duration: {
        required: 'Enter how long it took.',
        invalid: 'Enter a time like 45, 45:30 or 1:05:30.',
        tooShort: 'The duration must be more than zero.',
        tooLong: 'A run can last up to {{maxDuration}}.',
        tooFast: 'That beats the world record. Check the distance and the duration.',
        tooSlow: 'That is slower than a walk. Check the distance and the duration.',
      },
      avgHr: {
        invalid: 'Enter a number, like 148.',
        outOfRange: 'Enter {{minBpm}} to {{maxBpm}}, or leave it empty.',
      },
    },
  },
};
