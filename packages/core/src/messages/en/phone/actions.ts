export const actions = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  discard: 'Discard',
  dismiss: 'Dismiss',
  keepEditing: 'Keep editing',
  tryAgain: 'Try again',
  showMore_one: 'Show {{count}} more',
  showMore_other: 'Show {{count}} more',
} as const;
