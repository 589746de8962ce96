export const session = {
  steps: { title: 'The session', repeat: 'Repeat {{count}} times' },
  change: { title: 'Changed from {{original}}' },
  missed: 'This one didn’t happen, and that’s fine. It is never added to a later day.',
  runs: {
    title: 'Your run',
    unlink: 'Don’t count it for this session',
    candidatesTitle: 'Was it one of these?',
    link: 'Count it',
  },
  actions: {
    didIt: 'I did it',
    move: 'Move or swap',
    moveHint: 'To another day this week',
    tuneUp: 'Make it a tune-up race',
    tuneUpHint: 'Easy days go around it, and the result updates your paces',
    cancelTuneUp: 'Cancel the tune-up race',
  },
  move: {
    title: 'Move or swap',
    days: 'Day',
    reassurance: 'Hard days stay apart, and your race date stays.',
    freeDay: 'Free day',
    swapWith: 'Swap with {{session}}',
  },
  tuneUp: {
    title: 'Tune-up race',
    distance: 'Race distance',
    hint: 'Up to {{maxDistance}}, the length of this week’s long run.',
    invalidDistance: 'Enter the distance as a number, such as 10 or 6.2.',
  },
  notFound: {
    title: 'No session on this day',
    message: 'Your plan has changed since you opened it.',
  },
};
