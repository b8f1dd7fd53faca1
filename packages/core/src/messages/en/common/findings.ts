export const findings = {
  title: 'Already reported',
  advice:
    'Somebody is on this already. Add what you found, with its note and photos, or create a new work order.',
  add: 'Add my finding',
} as const;
