export const inspectionDetail = {
  title: 'Inspection',
  failingItems: 'Needs attention',
  otherItems: 'Other items',
  allItems: 'Items',
  sections: 'Section scores',
  recipients: 'Score e-mails',
  emailStatuses: {
    pending: 'Pending',
    retrying: 'Will retry',
    sent: 'Sent',
    failed: 'Failed',
  },
  emailFailedHint: 'A supervisor can send the score again from the console.',
  withheld:
    "This score is waiting for an admin to send it, because the inspector's access had ended.",
  notEmailed: "This score hasn't been e-mailed to anyone",
  home: 'Home',
  nextArea: 'Next area here',
  loadErrors: {
    offline: "These answers aren't on your phone yet. Open them when you have a signal.",
    unreachable: "These answers aren't on your phone yet, and the server isn't answering.",
    storage_full: 'This phone is full. Free up some space to see these answers.',
    unexpected: 'Something went wrong while opening these answers.',
    needs_sign_in: 'Sign in again to see these answers.',
    unavailable: "This inspection isn't available. It may not have been submitted yet.",
  },
} as const;
