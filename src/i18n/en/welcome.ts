export const welcome = {
  headline: 'A race plan that bends with your life.',
  subline: 'Know what to run today, and why. Your runs and health data stay on your phone.',
  continueWithEmail: 'Continue with e-mail',
  signedOut:
    'Your sign-in has ended, so please sign in again. Your runs and plan are still on this phone.',
  signingIn: 'Signing in',
  deletion: {
    retrying: 'Trying again…',
    inProgress: { title: 'Deleting your account', message: 'This only takes a moment.' },
    pending: {
      title: 'Account deletion is pending',
      message:
        'Your data is gone from this phone, but our server hasn’t confirmed yet. Pacelight keeps trying while it’s open, so leave it installed.',
    },
    deleted: {
      title: 'Your account is deleted',
      message: 'It’s gone from this phone and from our server. Thanks for running with us.',
    },
    unconfirmed: {
      title: 'Your data is gone from this phone',
      message:
        'Our server no longer knows that sign-in, so the account is most likely deleted too. If signing in brings it back, delete it once more.',
    },
    failed: {
      title: 'Deleting didn’t finish',
      message: 'Pacelight couldn’t get to this phone’s storage, and will keep trying.',
    },
  },
  email: {
    title: 'What’s your e-mail?',
    body: 'We’ll send you a {{digitCount}}-digit code. No password to remember, and the same steps whether you’re new or coming back.',
    label: 'E-mail',
    placeholder: 'you@example.com',
    submit: 'Send code',
  },
  code: {
    title: 'Check your inbox',
    body: 'We sent a code to {{email}}. It works for {{minuteCount}} minutes.',
    label: '{{digitCount}}-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'New code in {{time}}',
    resent: 'A new code is on its way.',
    spamHint: 'Nothing yet? Look in your spam folder.',
  },
  errors: {
    emailEmpty: 'Enter your e-mail address.',
    emailTooLong: 'That is too long for an e-mail address.',
    emailInvalid: 'That doesn’t look like an e-mail address. Try the form you@example.com.',
    codeLength: 'The code has {{digitCount}} digits.',
    wrongCode: 'That code isn’t right. Check the latest e-mail and try again.',
    expiredCode: 'That code has expired. Send a new one.',
    lockedCode: 'Too many wrong tries for this code. Send a new one.',
    rateLimited: 'Too many tries. Try again in {{duration}}.',
    mailUnavailable: 'We couldn’t send the e-mail just now. Try again in a moment.',
    appleFailed: 'Signing in with Apple didn’t work. Try again, or continue with e-mail.',
    deletionPending:
      'This account is still being deleted. Try again in a moment to start a new one.',
    storageFailed: 'This phone couldn’t save your sign-in. Free up some space and try again.',
    unreachable: 'Connect to sign in. Check your connection and try again.',
    unexpected: 'Something went wrong on our side. Try again in a moment.',
  },
};
