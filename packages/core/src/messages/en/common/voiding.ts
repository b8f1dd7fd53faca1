export const voiding = {
  reasonRequired: 'Say why it is voided',
  voided: 'Voided',
  byline: 'Voided by {{name}} on {{time}}',
  reason: 'Reason: {{reason}}',
  effect: 'It counts in no report or schedule.',
} as const;
