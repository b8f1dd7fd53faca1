export const links = {
  unknown: 'Tallywalk can’t open this link. Check that it is complete, or update the app.',
  otherServer: 'This link is for another Tallywalk server.',
  confirmServer: 'Sign in to this server?',
  confirmServerMessage:
    'Your password will be sent there. Continue only if this is your organisation’s address.',
  useServer: 'Use this server',
} as const;
