export const paywall = {
  restore: 'Restore',
  generalTitle: 'A coach for every day to race day.',
  generalText: 'Pick a race, and Pro builds your plan from the running you already do.',
  lapsedTitle: 'Your plan is waiting where you left it.',
  lapsedText: 'Renew Pro, and it picks up from the running you’ve done since.',
  planTitles: {
    '5k': 'Your {{weekCount}} weeks to the 5K are ready.',
    '10k': 'Your {{weekCount}} weeks to the 10K are ready.',
    half: 'Your {{weekCount}} weeks to the half marathon are ready.',
    marathon: 'Your {{weekCount}} weeks to the marathon are ready.',
  },
  features: {
    plan: 'A daily plan that reshapes itself',
    readiness: 'Morning readiness and coach notes',
    fueling: 'Race-day fueling and carb-load',
    form: 'Form check, on your phone',
  },
  trial: {
    name: '{{dayCount}}-day free trial',
    detail: 'No payment needed',
    action: 'Start {{dayCount}}-day free trial',
    terms: 'Ends by itself on {{date}}. Nothing is charged.',
  },
  annual: {
    name: 'Annual',
    detail: '{{price}} a year',
    action: 'Subscribe for a year',
    terms: '{{price}} today, then every year until you cancel in the store.',
  },
  monthly: {
    name: 'Monthly',
    detail: '{{price}} a month',
    action: 'Subscribe monthly',
    terms: '{{price}} today, then every month until you cancel in the store.',
  },
  options: 'Ways to get Pro',
  saving: 'Save {{percent}}',
  loadingOffers: 'Loading prices',
  offersFailed: 'Couldn’t load the prices. Check your connection.',
  noOffers:
    'Subscriptions aren’t available yet. Your runs and progress stay free, and your plan is kept.',
  storeIsSlow:
    'Still waiting for the store. You can close this: Pro unlocks as soon as it confirms.',
  results: {
    trialStarted: 'Your trial has started. Enjoy Pro!',
    purchased: 'Welcome to Pro!',
    restored: 'Your subscription is restored.',
    cancelled: 'Purchase cancelled. Nothing was charged.',
    notFound: 'The store has no active subscription for you.',
  },
  trialEnding: {
    message: 'Your trial ends on {{date}}. Nothing is charged, and your plan is kept but locked.',
    action: 'Keep Pro',
  },
  refusal: {
    title: 'We couldn’t confirm your purchase',
    invalidReceipt:
      'The store didn’t verify it. If you were charged, tap Restore on the Pro screen, or ask your app store for a refund.',
    otherAccount:
      'That subscription belongs to another Pacelight account. Sign in to that account to use it.',
  },
  errors: {
    unreachable: 'Connect to the internet, then try again.',
    trialUsed: 'This account has already had its free trial.',
    alreadySubscribed: 'This account already has Pro.',
    otherAccount: 'That subscription belongs to another Pacelight account.',
    invalidReceipt: 'We couldn’t verify that subscription with the store.',
    billingUnavailable: 'Subscriptions aren’t available yet.',
    server: 'Something went wrong on our side. Try again in a moment.',
    store: 'The store couldn’t finish that. Try again in a moment.',
  },
};
