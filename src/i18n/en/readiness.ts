export const readiness = {
  title: 'Readiness',
  badgeLabel: 'Readiness: {{title}}. {{reason}}',
  titles: {
    go: 'Good to go',
    restingHrHigh: 'Take it easy',
    hrvLow: 'Take it easy',
    revised: 'Take it easy',
    recovering: 'Recovery comes first',
    raceRecovery: 'Recovery comes first',
    noReading: 'No reading last night',
    notEnoughData: 'Not enough data yet',
    notConnected: 'Connect your watch',
  },
  reasons: {
    go: 'Your overnight signals look normal',
    restingHrHigh: 'Resting heart rate is {{rise}} above usual',
    hrvLow: 'Heart-rate variability is down {{drop}}',
    revised: 'An earlier reading was outside your range',
    recovering: 'How you feel outranks the numbers',
    raceRecovery: 'A rest day after your race',
    noReading: 'Go by how you feel today',
    notEnoughData: '{{nightCount}} of {{minNightCount}} nights recorded',
    notConnected: 'See each morning how you recovered',
  },
  explanations: {
    go: 'Nothing in last night’s readings says hold back. If you feel flat anyway, trust that.',
    restingHrHigh: 'Your heart worked harder than usual overnight. A gentle day gives it room.',
    hrvLow: 'Your body had less time to recharge than usual. A gentle day gives it room.',
    revised:
      'Your watch has since updated its reading. Today stays gentle, so your run doesn’t keep changing.',
    recovering:
      'A watch can’t feel pain or illness. Give yourself time, whatever these numbers say.',
    raceRecovery: 'After a race, your legs need longer than these numbers show. Rest today.',
    noReading:
      'If you wore your watch, open its app to sync, then pull down here. Until then, go by feel.',
    notEnoughData:
      'Wear your watch to bed. We need {{minNightCount}} nights to learn your usual, so go by feel for now.',
    notConnected:
      'Allow access to heart rate and sleep, and each morning we compare last night with your usual. It all stays on this phone.',
  },
  readFailed: 'Your health data could not be read just now, so last night may be missing.',
  connect: 'Connect health data',
  checkAccess: 'Check health access',
  patterns: {
    singleNight: {
      title: 'Just one night',
      message: 'A late meal, a drink or a hard run can do this. It usually passes in a day.',
    },
    repeated: {
      title: '{{nightCount}} of the last {{dayCount}} nights',
      message: 'Too early to call it a trend. Keep today relaxed, eat well and get an early night.',
    },
    trend: {
      title: 'A trend: {{nightCount}} of the last {{dayCount}} nights',
      message:
        'Tiredness, stress or a cold may be building. Put sleep first for a few days. If it carries on, or you feel unwell, talk to a doctor.',
    },
  },
  metrics: {
    restingHr: {
      title: 'Resting heart rate',
      value: '{{value}} bpm',
      outOfRange: '{{deviation}} above usual',
      threshold: 'Easy day from {{value}}',
      absent: 'Nothing has arrived from your watch in the last two weeks.',
    },
    hrv: {
      title: 'Heart-rate variability',
      value: '{{value}} ms',
      outOfRange: '{{deviation}} below usual',
      threshold: 'Easy day at {{value}} or less',
      absent: 'Many watches don’t share this. Resting heart rate is enough on its own.',
    },
  },
  inRange: 'In your range',
  progress: '{{nightCount}} of {{minNightCount}} nights',
  noReading: 'No reading',
  usual: 'Usual {{value}}',
  sleepMedianNote: 'Measured while you slept, so it can differ from the figure on your watch.',
  otherSeriesNote:
    'Nights from another device, or measured another way, are left out: they can’t be compared.',
  chart: {
    summary:
      '{{title}}, last {{dayCount}} nights. Lowest {{min}}, highest {{max}}. Last night: {{lastNight}}.',
    baselineSummary: '{{usual}}. {{threshold}}. Nights outside your range: {{nightCount}}.',
  },
  sleep: { title: 'Sleep', hint: 'For context only: sleep doesn’t change your readiness.' },
  method: {
    title: 'How this works',
    message:
      'We compare last night with your average over the {{dayCount}} days before. Resting heart rate up by {{rise}} or more, or heart-rate variability (the small changes between beats) down by {{drop}} or more, means an easy day. It’s a guide, not a diagnosis.',
  },
};
