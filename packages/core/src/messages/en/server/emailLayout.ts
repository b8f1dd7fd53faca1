export const emailLayout = {
  preferences: 'Choose what you get, or unsubscribe',
  signature: 'Sent by Tallywalk for {{organisationName}}',
} as const;
