export const signIn = {
  title: 'Sign in',
  phoneHint: 'To run an inspection or do a job, use the Tallywalk app on your phone.',
  submit: 'Sign in',
  forgotPassword: 'Forgot your password?',
  invalidCredentials: 'The e-mail address, username or password is wrong.',
  noOrganisation: 'No organisation linked to this account',
  phoneOnly:
    'This site is for supervisors, admins and clients. Sign in to the Tallywalk app on your phone with the same details.',
  expired: {
    title: 'Sign in again',
    text: 'Your session has ended. Sign in to carry on.',
  },
  otherUser: '{{name}} is signed in on this browser. Signing in here takes their place.',
} as const;
