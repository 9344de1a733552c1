export const home = {
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  showCard: 'Show membership card',
  nextBooking: {
    title: 'Next booking',
    now: 'Now',
    inDays: 'In {{count}} days',
  },
  steps: {
    active: {
      title: 'Fancy a game?',
      message: 'You have nothing booked.',
      action: 'Book a court',
    },
    unverified: {
      title: 'One more step',
      message:
        'The board can approve your application once you’ve confirmed your e-mail address.',
      action: 'Confirm e-mail',
    },
    pending: {
      title: 'Welcome!',
      message:
        'The board is reviewing your application. Once it’s approved, you can book courts and join events.',
      action: 'View application',
    },
    suspended: {
      title: 'Your membership is suspended',
      message:
        'You can’t book, pay or register for now. The board can help: {{email}}',
      action: 'View membership',
    },
    ended: {
      title: 'Your membership has ended',
      message:
        'Your card and receipts stay here, and you’re welcome back any time.',
      action: 'Apply again',
    },
  },
  application: {
    title: 'Your application',
    sent: 'Application received',
    addressConfirmed: 'E-mail confirmed',
    decision: 'The board decides',
    decisionHint: 'We’ll e-mail you the answer.',
  },
  dues: {
    title: '{{amount}} to pay',
    count_one: '1 fee outstanding',
    count_other: '{{count}} fees outstanding',
    pay: 'Pay',
    view: 'View',
  },
  news: {
    unread: '{{count}} unread',
    allRead: 'All read',
    subtitle: 'Club news',
  },
  documents: {title: 'Documents', subtitle: 'Rules and forms'},
  receipts: {title: 'Receipts', subtitle: 'Your payments'},
  switchClub: {title: 'Other clubs', subtitle: 'Find or switch'},
  nextEvent: {
    title: 'Next event',
    seeAll: 'See all',
    emptyTitle: 'Nothing planned yet',
    emptyMessage: 'New club events show up here.',
  },
};
