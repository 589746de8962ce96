export const onboarding = {
  stepCounter: 'Step {{step}} of {{stepCount}}',
  body: {
    title: 'First, a little about you',
    text: 'Your weight sets how much to eat and drink on long runs and on race day.',
    uses: {
      title: 'Sized to your weight',
      carbLoad: 'Carb-load in race week',
      meal: 'Your pre-race meal',
      caffeine: 'Caffeine, if you want it',
    },
    switchAccount: 'Use another account',
    returningTitle: 'Welcome back',
    returningText: 'We filled these in from your account. Change anything that’s out of date.',
  },
  health: {
    title: 'Let your runs log themselves',
    text: 'Pacelight reads from {{store}}. It only reads, and nothing it reads leaves your phone.',
    reads: {
      runs: {
        title: 'Workouts and distance',
        text: 'To fit your plan and tick off sessions',
      },
      heart: { title: 'Heart rate', text: 'To see how hard each run was' },
      nights: {
        title: 'Sleep, resting heart rate and variability',
        text: 'To tell when you should ease off',
      },
    },
    found_one: 'Found {{count}} run',
    found_other: 'Found {{count}} runs',
    foundText: 'Your plan starts from the running you already do. New runs arrive by themselves.',
    emptyTitle: 'No runs in {{store}} yet',
    emptyText: 'If you run with a watch, its app has to share your workouts with {{store}}.',
    watchSteps: {
      open: 'Open your watch’s app, such as Garmin Connect, Polar Flow or Samsung Health.',
      share: 'In its settings, find {{store}} and turn on workouts, heart rate and sleep.',
      allow: 'In {{store}}, check that Pacelight may read them, then come back here.',
    },
    manualTitle: 'You can still get started',
    manualText: 'Your plan works without health data. We’ll ask how much you run now.',
    checkAgain: 'Check again',
  },
};
