export const notifications = {
  title: 'Notifications',
  prefsLabel: 'Tell me about',
  prefsHint: 'These settings apply to all your clubs on this phone.',
  prefs: {
    bookings: {
      title: 'Bookings',
      subtitle: 'Confirmations, cancellations and a reminder 2 hours before',
    },
    events: {
      title: 'Events',
      subtitle: 'New dates, changes and places from the waiting list',
    },
    news: {
      title: 'News',
      subtitle: 'Posts from your club and your sections',
    },
  },
  systemSettings: 'Sounds and lock screen',
  openSettings: 'Open settings',
  request: {
    title: 'Don’t miss a thing',
    message:
      'Allow notifications to get reminders and club news when Pennant is closed.',
    action: 'Allow notifications',
  },
  denied: {
    title: 'Notifications are off',
    message:
      'You only see messages while Pennant is open. Allow notifications in your phone’s settings to get reminders on time.',
  },
  exactAlarms: {
    title: 'Reminders may be late',
    message: 'Allow “Alarms & reminders” so that they arrive on the minute.',
  },
  reminder: {
    title: 'Want a reminder?',
    message: 'We’ll tell you 2 hours before a booking, and if it’s cancelled.',
    action: 'Turn on reminders',
  },
  banner: {
    label: 'Notification',
    dismiss: 'Dismiss notification',
    openSettings: 'Turn on notifications in settings',
  },
  apiErrors: {},
};
