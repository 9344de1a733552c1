export const components = {
  back: 'Back',
  cancel: 'Cancel',
  chooseDate: 'Choose a date',
  clearSearch: 'Clear search',
  close: 'Close',
  errorMessage: 'Check your connection and try again.',
  errorTitle: 'This didn’t load',
  hidePassword: 'Hide password',
  linkFailed: 'No app on this phone can open that link.',
  loading: 'Loading',
  retry: 'Retry',
  showPassword: 'Show password',
  restriction: {
    pending: {
      title: 'Almost there',
      message:
        'Your application is with the board, and we’ll e-mail you when they decide.',
      action: 'Read club news',
    },
    suspended: {
      title: 'Membership suspended',
      message: 'To find out more, write to {{email}}.',
      action: 'View membership',
    },
    ended: {
      title: 'Membership ended',
      message: 'You’re welcome to apply again.',
      action: 'Apply again',
    },
  },
};
