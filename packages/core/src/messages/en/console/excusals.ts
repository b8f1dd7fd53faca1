export const excusals = {
  title: 'Excused',
  description: 'These count as neither done nor missed',
  open: 'Excuse misses',
  dialogTitle: 'Excuse misses in {{name}}',
  introduction:
    'What was missed in these periods stops counting against coverage. What was done still counts.',
  firstPeriod: 'First period',
  lastPeriod: 'Last period',
  reason: 'Reason',
  reasonHint: 'Reports show it, to clients too.',
  summary_one: 'This excuses {{count, number}} missed inspection.',
  summary_other: 'This excuses {{count, number}} missed inspections.',
  noMisses: 'Nothing was missed there in these periods',
  submit: 'Excuse',
  saved: 'The misses are excused',
  withdraw: 'Withdraw',
  withdrawn: 'Those inspections count as missed again',
} as const;
