export const onboarding = {
  continue: 'Continue',
  later: 'Later',
  clubPicker: {
    title: 'Find your club',
    message: 'Courts, fees and news for the whole family, in one place.',
    search: 'Club name or town',
    hint: 'Type at least {{count}} letters to search.',
    noResults:
      'No club found. Ask your board to activate the club on the platform.',
  },
  features: {
    bookings: {
      title: 'Book in two taps',
      message: 'See free courts at a glance.',
    },
    fees: {
      title: 'Pay your fees',
      message: 'By card or direct debit.',
    },
    news: {
      title: 'Miss nothing',
      message: 'Club news and events.',
    },
  },
  fields: {
    firstName: 'First name',
    lastName: 'Last name',
    dateOfBirth: 'Date of birth',
    email: 'E-mail',
    password: 'Password',
    passwordHint: 'At least {{count}} characters',
  },
  signIn: {
    signIn: 'Sign in',
    register: 'Register',
    createAccount: 'Create account',
    sendCode: 'E-mail me a code',
    forgotPassword: 'Forgot your password?',
  },
  legal: {privacyPolicy: 'Privacy policy', imprint: 'Imprint'},
  code: {
    title: 'Check your inbox',
    signIn: 'We sent a code to {{email}}. Enter it to sign in.',
    resetPassword:
      'We sent a code to {{email}}. Enter it, then choose a new password.',
    label: 'Six-digit code',
    hint: 'Valid for 10 minutes. Check your spam folder too.',
    incomplete: 'Enter all six digits.',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  completeProfile: {
    title: 'Nice to meet you',
    message:
      'Your e-mail address is confirmed. Tell us who you are to finish your account.',
  },
  newPassword: {
    signedIn: 'Signed in',
    title: 'Choose a new password',
    message: 'Saving it signs you out on your other devices.',
    label: 'New password',
    save: 'Save password',
    saved: 'Password saved',
  },
  confirmEmail: {
    title: 'Confirm your e-mail',
    message:
      'We sent a code to {{email}}. The board needs a confirmed address to approve you and your family.',
    confirmed: 'E-mail address confirmed',
  },
  application: {
    title: 'Join the club',
    message:
      'Choose your sections and a plan. The board reviews your application and gets back to you.',
    plan: 'Plan',
    sections: 'Sections',
    familyPrice: '{{price}} · for the whole family',
    planRequired: 'Choose a plan.',
    send: 'Send application',
    sent: 'Application sent',
    noChargeYet: 'You pay nothing until the board accepts you.',
    noPlans:
      'This club isn’t taking applications in the app yet. Write to the board at {{email}}.',
    invitation: 'I have an invitation code',
    invitationHint: 'Manage your own membership',
  },
  planPrice: {
    free: 'No fee',
    monthly: '{{amount}} a month',
    quarterly: '{{amount}} a quarter',
    yearly: '{{amount}} a year',
  },
  switchClub: {
    title: 'Switch club',
    ownClubs: 'Your clubs',
    current: '{{city}} · Current club',
    hint: 'Search to join another club. You stay signed in.',
  },
  clubDeactivated: {
    title: 'This club isn’t active',
    message:
      '{{club}} is not using Pennant at the moment, so bookings, fees and news are unavailable.',
  },
  account: {signOut: 'Sign out', deleteAccount: 'Delete account'},
  apiErrors: {
    invalid_credentials: 'Wrong e-mail or password.',
    invalid_code:
      'This code isn’t right. Check the latest e-mail and try again.',
    code_expired: 'This code is no longer valid. Send yourself a new one.',
    mail_unavailable:
      'We couldn’t send the e-mail. Please try again in a moment.',
    invalid_token: 'This took too long. Please go back and start again.',
    email_not_verified: 'Confirm your e-mail address first.',
    email_taken:
      'There is already an account for this address. Sign in instead.',
    club_inactive: 'This club is not using Pennant at the moment.',
  },
};
