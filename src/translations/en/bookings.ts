export const bookings = {
  title: 'Bookings',
  needsMembership: 'Booking needs an active membership.',
  day: 'Day',
  section: 'Section',
  allSections: 'All',
  you: 'You',
  noCharge: 'No charge',
  duration: '{{minutes}} min',
  pricePerSlot: '{{price}} per slot',
  live: 'Live',
  freeCount: '{{count}} free',
  bookAt: 'Book {{resource}} at {{time}}',
  opensAt: 'Opens {{time}}',
  findCourt: 'Find a free court',
  chooseAnotherTime: 'Choose another time',
  bookAgain: 'Book again',
  unavailableReasons: {
    closed: 'Closed',
    notOpen: 'Opens later',
    over: 'Day over',
    full: 'Fully booked',
  },
  slotStatuses: {
    free: 'Free',
    booked: 'Booked',
    mine: 'Mine',
    blocked: 'Blocked',
    past: 'Past',
    notOpen: 'Opens later',
  },
  dayParts: {
    morning: 'Morning',
    afternoon: 'Afternoon',
    evening: 'Evening',
  },
  noResources: {
    title: 'Nothing to book yet',
    message: 'Courts and rooms show up here as soon as your board adds them.',
  },
  noSlots: {
    title: 'No times left',
    message:
      'There is nothing more to book on this day. Choose another day above.',
  },
  resourceRemoved: {
    title: 'No longer bookable',
    message: 'Your club has removed this court. Go back to see the others.',
  },
  confirm: {
    title: 'Confirm booking',
    player: 'Who is playing?',
    usage_one: '{{used}} of {{count}} booking used',
    usage_other: '{{used}} of {{count}} bookings used',
    action: 'Confirm',
    pay: 'Confirm and pay',
  },
  terms: {
    free: {
      untilDeadline: 'Cancel until {{deadline}}',
      afterCutoff: 'This starts soon, so it can’t be cancelled.',
    },
    paid: {
      untilDeadline: 'Full refund until {{deadline}}',
      afterCutoff: 'This starts soon, so it can’t be cancelled or refunded.',
    },
  },
  limit: {
    title: 'Booking limit reached',
    self_one:
      'You already have an upcoming booking. You can move or cancel it.',
    self_other:
      'You already have {{count}} upcoming bookings. You can move or cancel one.',
    dependant_one:
      '{{name}} already has an upcoming booking. You can move or cancel it.',
    dependant_other:
      '{{name}} already has {{count}} upcoming bookings. You can move or cancel one.',
  },
  unavailable: {
    alternatives: 'Still free at this time',
    viewBooking: 'View booking',
    missing: {
      title: 'No longer offered',
      message: 'Your club has changed its courts or their opening hours.',
    },
    booked: {
      title: 'Slot just taken',
      message: 'Someone else was a moment faster.',
    },
    mine: {
      title: 'Already yours',
      message: 'This time is booked for you or your family.',
    },
    blocked: {
      title: 'Closed at this time',
      message: 'Your club has just blocked this time.',
    },
    past: {
      title: 'Too late for this one',
      message: 'This time has already started.',
    },
    notOpen: {
      title: 'Not open yet',
      message: 'Your club doesn’t take bookings this far ahead.',
    },
  },
  result: {
    confirmed: {
      title: 'You’re booked in',
      dependantTitle: '{{name}} is booked in',
      reminder: 'We’ll remind you two hours before.',
      message: 'Have a good game!',
    },
    held: {
      title: 'Held for you',
      message: 'Pay in time to keep this booking.',
    },
    settling: {
      title: 'Processing your payment',
      message: 'Your booking is confirmed as soon as the payment arrives.',
    },
    failed: {
      title: 'Payment failed',
      message: '{{reason}} The time is still held, so you can try again.',
    },
    expired: {
      title: 'Time ran out',
      message: 'The payment didn’t arrive in time, so the slot was released.',
    },
    cancelled: {
      title: 'Not booked',
      message: 'This time is no longer held for you.',
    },
  },
  hold: {
    countdown: 'Held {{countdown}}',
    pay: 'Pay {{price}}',
    timeLeft: 'Time left to pay',
  },
  phases: {
    held: 'Held',
    confirmed: 'Confirmed',
    completed: 'Played',
    cancelled: 'Cancelled',
    expired: 'Expired',
  },
  mine: {
    title: 'My bookings',
    upcoming: {
      label: 'Upcoming',
      emptyTitle: 'Nothing booked yet',
      emptyMessage: 'Bookings for you and your family show up here.',
    },
    past: {
      label: 'Past',
      emptyTitle: 'No past bookings',
      emptyMessage: 'Played and cancelled bookings are kept here.',
    },
    alerts: {
      label: 'Alerts',
      emptyTitle: 'No alerts',
      emptyMessage: 'Tap a booked time, and we’ll tell you if it frees up.',
      hint: 'We’ll tell you if one of these times frees up.',
    },
  },
  details: {
    title: 'Booking',
    club: 'Club',
    duration: 'Duration',
    resource: 'Where',
    time: 'When',
    player: 'Player',
    price: 'Price',
    paid: 'Paid',
    cancelUntil: 'Cancel until',
    refundUntil: 'Full refund until',
    cancellation: 'Cancellation',
    notPossible: 'No longer possible',
  },
  cancellationReasons: {
    resource_blocked:
      'Your club closed the court at this time and cancelled the booking.',
    membership_ended:
      'This booking was cancelled because the membership ended.',
  },
  cancel: {
    action: 'Cancel booking',
    title: 'Cancel this booking?',
    message: '{{resource}} on {{start}} becomes free for others to book.',
    refund: 'You get the full {{price}} back, to the card you paid with.',
    keep: 'Keep booking',
    success: 'Booking cancelled',
  },
  release: {
    action: 'Release',
    title: 'Release this time?',
    message:
      '{{resource}} on {{start}} becomes free for others to book. You pay nothing.',
    keep: 'Keep holding',
    success: 'Time released',
  },
  reschedule: {
    action: 'Move booking',
    hint: 'Choose a new time. {{resource}} on {{start}} stays yours until you confirm.',
    title: 'Move to this time?',
    current: 'From',
    new: 'To',
    paymentKept: 'Your payment moves with it, so there is nothing more to pay.',
    slotTaken: 'Slot just taken. Your booking stays as it was.',
    success: 'Booking moved',
  },
  alerts: {
    active: 'Alert on',
    create: 'Tell me if it frees up',
    explanation:
      'If this time frees up, you get a notification and an e-mail. First come, first served.',
    blocked: 'Closed by your club',
    blockedIndefinitely: 'Until further notice',
    resourceScope: 'Only {{resource}}',
    sectionScope: 'Anywhere in {{section}}',
    created: 'Alert set',
    createdMessage: 'We’ll tell you if this time frees up.',
    remove: 'Remove alert',
    removeFor: 'Remove alert for {{start}}',
    removeTitle: 'Remove this alert?',
    removeMessage: 'We’ll no longer tell you if {{start}} frees up.',
    keep: 'Keep alert',
    removed: 'Alert removed',
  },
  share: {
    action: 'Share booking',
    text: 'I’ve booked {{resource}} at {{club}}: {{time}}. See you there!',
  },
  apiErrors: {
    alert_limit_reached:
      'You’ve reached the maximum number of alerts. Remove one in My bookings first.',
    alert_not_found: 'This alert has already ended.',
    booking_limit_reached:
      'Booking limit reached. Move or cancel another booking first.',
    booking_not_confirmed: 'Only a confirmed booking can be moved.',
    booking_not_found: 'This booking is no longer available.',
    booking_not_payable: 'There is nothing to pay for this booking.',
    cancel_cutoff_passed:
      'It’s too close to the start to cancel or move this booking.',
    hold_expired: 'The time to pay has run out. Please book again.',
    invalid_slot: 'The opening hours have changed. Please choose another time.',
    outside_booking_window: 'Your club doesn’t take bookings this far ahead.',
    price_changed: 'The price has just changed. Check it and confirm again.',
    price_mismatch: 'A booking can only move to a time with the same price.',
    resource_not_found: 'This court can no longer be booked.',
    slot_blocked: 'Your club has just blocked this time.',
    slot_free: 'This time has just freed up. You can book it now.',
    slot_in_past: 'This time has already started.',
    slot_taken: 'Slot just taken. Please choose another time.',
  },
};
