export const dailySummary = {
  statuses: {
    pending: 'Next daily summary',
    retrying: 'Summary will retry',
    sent: 'Sent in a summary',
    failed: 'Summary failed',
  },
} as const;
