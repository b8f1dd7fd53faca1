export const CONFLICT_STRINGS = {
  lastChange: 'Your last status change',
  reassigned:
    'It had been given to someone else. What you did after that had no effect, but is in its history.',
  open: 'See the work order',
  dismiss: 'Dismiss',
  formatTitle: (title: string) => `Your change to “${title}”`,
};
