export const payments = {
  title: 'Fees and receipts',
  outstanding: 'Outstanding',
  nothingToPay: 'Nothing to pay',
  toPay: 'To pay',
  inProgress: 'On its way',
  pay: 'Pay',
  payNow: 'Pay now',
  tryAgain: 'Try again',
  later: 'Later',
  done: 'Done',
  viewReceipt: 'View receipt',
  dueDate: 'Due {{date}}',
  periodAndDueDate: '{{period}} · due {{date}}',
  statuses: {
    open: 'Open',
    processing: 'Processing',
    paid: 'Paid',
    failed: 'Failed',
  },
  stateNotes: {
    not_completed: 'Payment not completed',
    settling: 'Waiting for your bank to confirm.',
    debit_submitted: 'A direct debit takes up to 14 business days.',
    replacement: 'Open again because your bank reversed the earlier payment.',
  },
  failureReasons: {
    card_declined: 'Your card was declined.',
    card_expired: 'Your card has expired.',
    insufficient_funds: 'There wasn’t enough money in your account.',
    authentication_failed: 'Your bank couldn’t confirm that it was you.',
    debit_failed: 'Your bank refused the direct debit.',
    other: 'The payment didn’t go through.',
  },
  unavailable: {
    notActive:
      'Paying in the app needs an active membership. Write to {{email}} to settle this.',
    notEnabled:
      'Your club doesn’t take payments in the app yet. Write to {{email}} to settle this.',
  },
  history: {title: 'Paid', dues: 'Fees', bookings: 'Bookings'},
  settlements: {
    paid: 'Paid {{date}}',
    cash: 'Paid in cash {{date}}',
    waiver: 'Waived {{date}}',
    cancelled: 'Cancelled {{date}}',
  },
  adjustments: {
    pending: {
      title: 'Refund on its way',
      message:
        'The full amount is going back to the card or account you paid with.',
    },
    succeeded: {
      title: 'Refunded',
      message:
        'The full amount was sent back. It can take up to 10 business days to show on your statement.',
    },
    failed: {
      title: 'Refund failed',
      message:
        'We couldn’t send the money back. Write to {{email}} and the club will refund you another way.',
    },
    reversed: {
      title: 'Reversed by your bank',
      message:
        'Your bank took this payment back, so it no longer counts as paid.',
    },
  },
  empty: {
    title: 'No fees yet',
    message: 'Fees and receipts for you and your family show up here.',
  },
  outcomes: {
    settling: {
      title: 'Processing your payment',
      message: 'This usually takes a few seconds. You don’t have to wait here.',
    },
    debit_submitted: {
      title: 'Direct debit submitted',
      message:
        'Your bank can take up to 14 business days. Your receipt follows once the money has arrived.',
    },
    paid: {
      title: 'Paid. Thank you!',
      message: 'Your club has received the payment.',
    },
    not_completed: {
      title: 'Payment not completed',
      message: 'This fee is still open. You can pay it now or later.',
    },
    failed: {
      title: 'Payment failed',
      message: '{{reason}} Try again, or pay another way.',
    },
    voided: {
      title: 'Nothing left to pay',
      message: 'Your club has closed this fee in the meantime.',
    },
  },
  details: {fee: 'Fee', period: 'Period', person: 'Member', amount: 'Amount'},
  receipt: {
    title: 'Receipt',
    document: 'Receipt {{number}}',
    share: 'Share',
    unreadable:
      'The receipt can’t be shown here. Share it to open it in another app.',
  },
  apiErrors: {
    payments_not_enabled: 'Your club doesn’t take payments in the app yet.',
    payment_provider_unavailable:
      'The payment service isn’t responding, and you haven’t been charged. Please try again.',
    payment_in_progress: 'This payment is already being processed.',
    payment_cancelled: 'This payment was cancelled. Please try again.',
    due_already_paid: 'This fee has already been paid.',
    due_voided: 'Your club has closed this fee. There is nothing to pay.',
    due_not_found: 'This fee is no longer available.',
    payment_not_found: 'This receipt is no longer available.',
  },
};
