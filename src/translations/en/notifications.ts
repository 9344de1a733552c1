export const notifications = {
  title: 'Notifications',
  prefsLabel: 'Tell me about',
  prefsHint: 'These settings apply to all your clubs on this phone.',
  prefs: {
    bookings: {
      title: 'Bookings',
      subtitle: 'Confirmations, changes and reminders',
    },
    events: {
      title: 'Events',
      subtitle: 'New events, changes and waiting list places',
    },
    news: {
      title: 'News',
      subtitle: 'Club and section posts',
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
    message:
      'We’ll tell you two hours before a booking, and if it’s cancelled.',
    action: 'Turn on reminders',
  },
  banner: {
    label: 'Notification',
    dismiss: 'Dismiss notification',
    openSettings: 'Turn on notifications in settings',
  },
};
