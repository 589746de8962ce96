export const watch = {
  title: 'Watch view',
  size: { label: 'Watch size', option: '{{sizeMm}} mm' },
  notice: {
    title: 'A screen in this app, for now',
    message:
      'There is no watchOS or Wear OS app yet. This read-only view shows your day at the size of a watch.',
  },
  face: {
    daysToRace: '{{dayCount}} d',
    byFeel: 'Zone {{zone}} · by feel',
    painFree: 'Only if pain-free',
    goal: 'Goal {{time}}',
    next: 'Next: {{day}}',
    restTitle: 'No run today',
    restMessage: 'Rest is training too.',
    recovery: {
      rest: 'No running yet. Walk, eat and sleep.',
      easy: 'Keep your runs short and easy.',
      recovered: 'Pick your next race on your phone.',
    },
    afterRace: 'After your race',
    outdated: { title: 'Updating', message: 'Today’s run shows once your phone has synced.' },
    beforePlan: 'Your plan starts',
    noRace: { title: 'No race yet', message: 'Set a race on your phone to get a plan.' },
    pro: 'Plan and readiness come with Pro.',
  },
};
