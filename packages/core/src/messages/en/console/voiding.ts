export const voiding = {
  open: 'Void',
  title: 'Void this inspection?',
  text: 'It stays on record, marked as voided, and leaves every report and schedule. Its work orders stay as they are. You can’t undo this.',
  reason: 'Reason',
  reasonHint:
    'Recipients who were e-mailed the score are told this reason, and clients can read it.',
  submit: 'Void inspection',
  done: 'The inspection is voided',
} as const;
