export const password = {
  reset: {
    introduction:
      'Enter your e-mail address to get a link for choosing a new one. If you have no e-mail, ask your admin.',
    submit: 'Send the link',
    back: 'Back to sign-in',
    sentTitle: 'Check your e-mail',
    sent: 'If {{email}} has an account, a link to choose a new password is on its way. If nothing arrives, look in your spam folder or ask your admin.',
    otherAddress: 'Use another address',
  },
  goToSignIn: 'Go to sign-in',
  invalidLink: {
    title: 'This link no longer works',
    text: 'It has expired, has been used already, or wasn’t copied whole. If you have chosen a password, sign in with it.',
    newLink: 'Get a new link',
  },
  choose: {
    title: 'Choose a password',
    introduction: 'For your account with {{organisationName}}.',
    label: 'New password',
    hint: 'At least {{minLength}} characters',
    submit: 'Save password',
  },
  saved: {
    title: 'Your password is saved',
    phoneToo: 'To use Tallywalk on your phone too',
    phoneOnly: 'Now sign in on your phone',
    openApp: 'Open the Tallywalk app.',
    enterAddress: 'If it asks for a server address, enter {{address}}',
    signIn: 'Sign in as {{email}} with your new password.',
  },
} as const;
