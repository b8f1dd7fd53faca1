export const emailLayout = {
  signature: 'Sent by Tallywalk for {{organisationName}}',
} as const;
