export const runDetail = {
  share: 'Share',
  manualSource: 'Added by hand',
  stats: {
    heartRate: 'Heart rate',
    cadence: 'Cadence',
    maxHeartRate: 'Max heart rate',
    firstHalf: 'First half',
    secondHalf: 'Second half',
  },
  session: {
    counts: 'Counts as {{session}}',
    week: '{{name}} · week {{week}}',
  },
  splits: {
    title: 'Splits',
    fastest: 'Fastest {{pace}}',
    caption: 'Pace {{unit}} · taller is faster',
    summary: 'Splits chart. Fastest {{fastPace}}, slowest {{slowPace}}.',
    split: '{{distance}}: {{pace}}',
    pace: 'Pace',
    heartRate: 'HR',
    gpsJump: 'GPS jump',
    showAll: 'Show all {{total}} splits',
    showFewer: 'Show fewer',
  },
  noSplits: {
    title: 'No splits for this run',
    manual: 'You added it by hand, so it has totals only. It counts in full towards your week.',
    health: 'Your watch or app shared the totals only. The run counts in full towards your week.',
    noDistance:
      'With no distance, there is no pace or best. The run still counts towards your streak.',
  },
  efforts: {
    title: 'Best efforts',
    distances: {
      '1k': '1K',
      '5k': '5K',
      '10k': '10K',
      half: 'Half marathon',
      marathon: 'Marathon',
    },
    ranks: { first: 'Personal best', second: '2nd best', third: '3rd best' },
    averagePace: 'Worked out from the run’s average pace.',
    excluded: 'This run is left out of your personal bests.',
  },
  exclude: {
    title: 'Leave out of personal bests',
    subtitle: 'For a run that was measured wrongly',
  },
  edit: 'Edit run',
  delete: {
    action: 'Delete run',
    title: 'Delete this run?',
    manual: 'It will be gone from your totals, your bests and your plan. This cannot be undone.',
    health:
      'It will be gone from your totals, your bests and your plan, and will not be imported again. {{store}} keeps its own copy.',
    done: 'Run deleted',
  },
  notFound: {
    title: 'This run is gone',
    message: 'It was deleted, or merged with another recording of the same run.',
  },
};
