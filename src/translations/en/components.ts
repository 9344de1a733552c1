export const components = {
  back: 'Back',
  cancel: 'Cancel',
  chooseDate: 'Choose a date',
  clearSearch: 'Clear search',
  close: 'Close',
  errorMessage: 'Check your connection and try again.',
  errorTitle: 'This didn’t load',
  hidePassword: 'Hide password',
  loading: 'Loading',
  retry: 'Retry',
  showPassword: 'Show password',
};
