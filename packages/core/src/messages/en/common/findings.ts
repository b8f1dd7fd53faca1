export const findings = {
  title: 'Already reported',
  advice:
    'This item already has a work order. Add what you found, with its note and photos, or create a new one.',
  add: 'Add my finding',
} as const;
