export const profile = {
  duesToPay: '{{count}} to pay',
  save: 'Save',
  saved: 'Changes saved',
  unsaved: {
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    discard: 'Discard changes',
    keepEditing: 'Keep editing',
  },
  status: {
    pending: 'Pending',
    active: 'Active',
    suspended: 'Suspended',
    ended: 'Ended',
  },
  statusNotice: {
    own: {
      pending:
        'Your application is with the board. You can book and join events as soon as they approve it.',
      suspended:
        'The board has suspended your membership, so booking, registering and paying are paused. To find out more, write to {{email}}.',
    },
    dependant: {
      pending:
        'The application is with the board. You can already book for {{name}}.',
      suspended:
        'The board has suspended this membership, so you can’t book for {{name}}. To find out more, write to {{email}}.',
    },
    declined:
      'The board declined your application. To find out more, write to {{email}}.',
    ended:
      'Your membership has ended. Your receipts stay available, and you’re welcome back any time.',
  },
  confirmEmail: {
    message:
      'Confirm {{email}}, so that the board can approve you and your family.',
    action: 'Confirm e-mail',
  },
  card: {
    title: 'Membership card',
    open: 'Membership card, {{status}}',
    number: 'Number',
    plan: 'Plan',
    validUntil: 'Valid until',
    endedOn: 'Ended on',
    code: 'QR code of membership number {{number}}',
    noNumber: 'The number and QR code come with the board’s approval.',
    hint: 'Show this card at the club. It also works offline.',
  },
  personalData: {
    title: 'Personal data',
    emailHint: 'You sign in with this address, so it can’t be changed.',
    contact: 'Contact (optional)',
    phone: 'Phone',
    street: 'Street and number',
    postcode: 'Postcode',
    town: 'Town',
    phoneInvalid: 'Use only digits, spaces and “+”, and 6 to 20 characters.',
    postcodeInvalid: 'Use 4 to 10 characters.',
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    current: 'Current password',
    forgotten:
      'If you’ve forgotten it, sign out and tap “Forgot your password?”.',
  },
  signOut: {
    title: 'Sign out?',
    message:
      'Reminders and everything saved for offline use are removed from this phone. Your bookings stay.',
  },
  appearance: {
    title: 'Appearance and language',
    theme: 'Appearance',
    systemTheme: 'System',
    light: 'Light',
    dark: 'Dark',
    language: 'Language',
    systemLanguage: 'Phone’s language',
    languageHint: 'E-mails and notifications use this language too.',
  },
  membership: {
    title: 'Membership and sections',
    covered: 'Included in your family plan',
    noSection: 'No section',
    contact: 'Write to the board',
  },
  change: {
    title: 'Request a change',
    intro:
      'New sections apply as soon as the board approves. A new plan starts with the next billing period.',
    coverEnds:
      'Without the family plan, each family member moves to the club’s standard plan, with a fee of their own.',
    send: 'Send request',
    sent: 'Request sent to the board',
    pending: 'Waiting for the board',
    withdraw: 'Withdraw request',
    withdrawn: 'Request withdrawn',
    scheduled: 'New plan from {{date}}',
  },
  termination: {
    start: 'Give notice',
    title: 'Leave the club?',
    dependantTitle: 'Give notice for {{name}}?',
    message:
      'The membership ends on {{date}}, and later bookings are then cancelled and refunded. You can withdraw the notice until that day.',
    family: 'Your family’s memberships end on the same day: {{names}}.',
    confirm: 'Give notice now',
    keep: 'Keep membership',
    sent: 'Notice sent to the board',
    given: 'Notice given',
    endsOn: 'The membership ends on {{date}}.',
    withdraw: 'Withdraw notice',
    withdrawn: 'Notice withdrawn',
  },
  family: {
    title: 'Family',
    size: '{{count}} people, one login',
    add: 'Add family member',
    emptyTitle: 'Bring your family',
    emptyMessage:
      'Add your children or your partner, then book and pay for them from your own login.',
    needsMembership: 'Adding family members needs an active membership.',
  },
  relations: {child: 'Child', partner: 'Partner', other: 'Other'},
  dependant: {
    title: 'Family member',
    edit: 'Edit details',
    summary: '{{relation}} · born {{date}}',
    relation: 'Relation',
    coveredHint:
      'Saving sends an application to the board, on your family plan. You can book for them straight away.',
    ownPlanHint:
      'Saving sends an application to the board, who set the plan and its fee. You can book for them straight away.',
    added: 'Added to your family',
    missingTitle: 'No longer in your family',
    missingMessage:
      'This person now has their own login, or their membership has ended.',
    backToFamily: 'Show family',
  },
  removal: {
    start: 'Remove from family',
    title: 'Remove {{name}}?',
    confirm: 'Remove now',
    done: '{{name}} was removed',
  },
  invitation: {
    title: 'Invite to their own login',
    intro:
      '{{name}} is an adult and can take over the membership with a code that we send by e-mail.',
    keepsHistory: 'Number, bookings and history are kept',
    endsAccess: 'You no longer see or manage anything for {{name}}',
    endsCover:
      'From the next billing period, {{name}} pays the club’s standard fee',
    email: '{{name}}’s e-mail',
    send: 'Send invitation',
    sent: 'Invitation sent',
    sentTo: 'Sent to {{email}}',
    validUntil: 'The code is valid until {{date}}.',
    withdraw: 'Withdraw invitation',
    withdrawn: 'Invitation withdrawn',
  },
  acceptance: {
    title: 'Make it yours',
    message:
      'Enter the code from your invitation e-mail. Your membership number and bookings come with you.',
    code: 'Invitation code',
    hint: 'The invitation must have been sent to {{email}}.',
    accept: 'Accept invitation',
    done: 'The membership is now yours',
  },
  ending: {
    memberships_one: 'The membership ends today',
    memberships_other: '{{count}} memberships end today',
    bookings_one: '1 booking will be cancelled',
    bookings_other: '{{count}} bookings will be cancelled',
    refunded: '{{amount}} will be refunded',
    forfeited: '{{amount}} won’t be refunded',
    forfeitedReason: 'The cancellation deadline has passed.',
    registrations_one: '1 event registration will be cancelled',
    registrations_other: '{{count}} event registrations will be cancelled',
    dues: {
      kept: '{{amount}} in fees is still to pay',
      voided:
        '{{amount}} in unpaid fees will be cancelled here and reported to the board',
    },
  },
  export: {
    title: 'Export my data',
    preparing: 'Preparing your data…',
    failed: 'The export didn’t work',
  },
  deletion: {
    intro:
      'This erases your login and your family’s personal data, in every club. It can’t be undone.',
    lastAdmin:
      'You are this club’s only admin. Appoint another one first, or nobody can manage the club.',
    receipts: 'You lose access to your receipts',
    receiptsHint: 'The club keeps past payments without your name.',
    exportHint: 'Keep a copy before you go',
    start: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'Your memberships end and your data is erased straight away. Nobody can restore it.',
    confirm: 'Delete permanently',
    keep: 'Keep my account',
    done: 'Your account was deleted',
  },
  apiErrors: {
    dependant_exists:
      'Someone with this name and date of birth is already in your family.',
    dependant_not_adult:
      'Family members can have their own login from the age of 18.',
    family_plan_mismatch:
      'A family plan only covers them if you are on that plan yourself.',
    invalid_invitation:
      'This code is wrong, has expired or was sent to another address. Check it, or ask for a new invitation.',
    invitation_to_own_email: 'That’s your own address. Enter theirs.',
    membership_exists: 'You already have a membership in this club.',
    membership_not_found: 'This membership is no longer part of your family.',
    membership_status_conflict:
      'The membership’s status has changed, so this is no longer possible.',
    nothing_to_change: 'Choose another plan or other sections first.',
    pending_dependant_limit_reached:
      'Five applications are already waiting. You can add more once the board has decided.',
    person_not_eligible: 'This person’s membership is suspended or has ended.',
    person_not_found: 'This person is no longer in your family.',
    plan_not_found: 'The club no longer offers this plan.',
    section_not_found: 'One of these sections no longer exists.',
    wrong_password: 'That’s not your current password.',
  },
};
