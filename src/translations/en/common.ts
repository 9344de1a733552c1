export const common = {
  tabs: {
    home: 'Home',
    bookings: 'Bookings',
    news: 'News',
    newsWithUnread: 'News, {{count}} unread',
    club: 'Club',
    profile: 'Profile',
  },
  connection: {
    offline: 'Offline',
    unreachable: 'No connection',
    retryFailed: 'Still no connection',
    updated: 'updated {{time}}',
  },
  recovery: {
    title: 'Something went wrong',
    message: 'Your bookings and payments are safe. Reload the app to carry on.',
    reload: 'Reload the app',
  },
  validation: {
    firstNameRequired: 'Enter a first name.',
    lastNameRequired: 'Enter a last name.',
    tooLong: 'Use at most {{count}} characters.',
    emailRequired: 'Enter your e-mail address.',
    emailInvalid: 'Enter an address like name@example.org.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least {{count}} characters.',
    dateOfBirthRequired: 'Choose a date of birth.',
    dateOfBirthInFuture: 'The date of birth can’t be in the future.',
  },
  errors: {
    network: 'We can’t connect right now. Check your connection and try again.',
    unknown: 'Something went wrong. Please try again in a moment.',
  },
  apiErrors: {
    club_not_found: 'This club is no longer on Pennant.',
    membership_not_active: 'This needs an active membership.',
    membership_required: 'This is for members of the club.',
    service_unavailable:
      'Pennant is briefly unavailable. Please try again in a moment.',
    validation_failed:
      'Some of your details weren’t accepted. Please check them.',
    not_found: 'This is no longer available.',
    rate_limited: 'Too many attempts. Please wait a few minutes and try again.',
  },
};
