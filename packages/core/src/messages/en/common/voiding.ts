export const voiding = {
  reasonRequired: 'Say why it is voided',
} as const;
