export const app = {
  failure: {
    unknown: {
      title: 'Something went wrong',
      message:
        'Your runs and your plan are still on this phone. Try again, and restart Pacelight if this comes back.',
    },
    signIn: {
      title: 'Your sign-in could not be read',
      message:
        'Your runs and your plan are still on this phone. If trying again doesn’t help, sign in again with the same account.',
      action: 'Sign in again',
    },
    storage: {
      title: 'Your data could not be opened',
      message:
        'Nothing has been deleted. If your phone is low on storage, free up some space and try again.',
    },
  },
  locked: {
    title: 'This is part of Pro',
    message: 'Anything you have set up is kept, and comes back as soon as you have Pro.',
    action: 'See Pro',
  },
};
