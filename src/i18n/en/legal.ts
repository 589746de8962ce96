export const legal = {
  terms: {
    title: 'Terms',
    health: {
      heading: 'Guidance, not medical advice',
      text: 'Pacelight suggests training from general running science. It can’t examine you or diagnose anything. Stop and see a doctor if you have chest pain, feel faint, or have pain that lasts or changes how you run.',
    },
    free: {
      heading: 'Free and Pro',
      text: 'Your runs and progress are free. The race plan and the coaching features need Pro. When Pro ends, your race and plan are kept and hidden until you come back.',
    },
    trial: {
      heading: 'The free trial',
      text: 'Each account can try Pro once, for {{trialDayCount}} days. The trial needs no payment details, ends by itself and never turns into a paid subscription.',
    },
    subscription: {
      heading: 'Subscriptions',
      text: 'Where subscriptions are offered, your app store charges the price shown, and charges it again each month or year until you cancel in your store account. After you cancel, Pro lasts to the end of the period you paid for. Refunds follow your store’s rules.',
    },
  },
  privacy: {
    title: 'Privacy',
    phone: {
      heading: 'What stays on your phone',
      text: 'Your runs, heart rate, sleep, race, plan, fuel logs and form videos are stored and worked out on this phone. They are never sent to us, so we can’t restore them on another phone.',
    },
    server: {
      heading: 'What our server holds',
      text: 'Your e-mail address or Apple sign-in, language, units, body weight, caffeine choice, sign-ins, and trial or subscription status. It also uses your network address to limit sign-in attempts. We e-mail you only sign-in codes.',
    },
    health: {
      heading: 'Your health store',
      text: 'With your permission, Pacelight reads workouts, distance, heart rate, resting heart rate, heart-rate variability and sleep. It writes nothing there, and you can take the permission back in your phone’s settings.',
    },
    backups: {
      heading: 'Phone backups',
      text: 'Your runs, heart rate, sleep, plan and form videos are left out of iCloud, Google and computer backups. On a new phone, Pacelight reads your runs from your health app again. Your plan, fuel logs, form checks and the runs you added by hand don’t move with you.',
    },
    deletion: {
      heading: 'Deleting your account',
      text: 'Delete account, in Settings, erases your data from this phone at once, and from our server as soon as it can be reached. It doesn’t reach other phones or your health app, and it doesn’t cancel a store subscription.',
    },
    tracking: {
      heading: 'No ads, no tracking',
      text: 'Pacelight has no advertising and no analytics. Payments go through your app store, so we never see your card.',
    },
  },
};
