export const accounts = {
  ownAccount: 'Your account',
  username: 'Username',
  hasUsername: 'No e-mail? Give them a username',
  usernameHint:
    'They sign in with it. If the phone app asks for the server address, it is {{address}}',
  optionalEmailHint: 'Leave it empty if they have none. They then get no e-mails.',
  userWithoutEmail: '{{name}} (no e-mail)',
  usernameReset: {
    title: 'Ask your admin',
    text: 'Ask your admin to give {{username}} a new password. If that account has an e-mail address, a link is on its way there too.',
  },
} as const;
