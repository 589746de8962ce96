export const reminder = {
  section: 'Notifications',
  title: 'Morning reminder',
  subtitle: 'Today’s run and why, without opening the app',
  time: 'Reminder time',
  hour: 'Hour',
  minute: 'Minute',
  denied:
    'Notifications are off for Pacelight. Allow them in your phone’s settings to get your reminder.',
  scheduleFailed: 'Your morning reminder could not be set. Turn it off and on in Settings.',
  runTitle: 'Today: {{name}} · {{amount}} in total',
  restTitle: 'Today: {{name}}',
};
