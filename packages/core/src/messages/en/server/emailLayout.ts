export const emailLayout = {
  preferences: 'Choose what you get, or unsubscribe',
  turnOff: 'Turn this e-mail off',
  signature: 'Sent by Tallywalk for {{organisationName}}',
} as const;
