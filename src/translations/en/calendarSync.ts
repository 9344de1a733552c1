export const calendarSync = {
  title: 'Calendar sync',
  headline: 'Your club in your calendar',
  explanation:
    'Your family’s bookings and events appear automatically and stay up to date.',
  subscribe: 'Add to my calendar',
  share: 'Copy or share the link',
  hints: {
    ios: 'Opens Apple Calendar. For Google Calendar or Outlook, copy the link and subscribe to it there. Changes can take a few hours to appear.',
    android:
      'Opens your calendar app or Google Calendar’s website. You can also copy the link and subscribe to it on a computer. Changes can take a few hours to appear.',
  },
  linkLabel: 'Your private link',
  linkWarning: 'Anyone with this link can see your family’s plans.',
  renew: {
    label: 'Get a new link',
    title: 'Replace your link?',
    message:
      'The old link stops working. Calendars that use it get no more updates until you add the new one.',
    confirm: 'Replace link',
    success: 'Your new link is ready',
  },
  revoke: {
    label: 'Turn off calendar sync',
    title: 'Turn off calendar sync?',
    message:
      'Your link stops working, and calendars that use it get no more updates. Your bookings stay as they are.',
    confirm: 'Turn off',
    success: 'Calendar sync is off',
  },
};
