export const accountEmail = {
  invitation: {
    subject: 'You’re invited to join {{organisationName}} on Tallywalk',
    heading: 'Welcome, {{name}}',
    introduction:
      '{{organisationName}} uses Tallywalk for inspections and work orders. Your role is {{role}}. To start, choose a password.',
    button: 'Choose a password',
    footer:
      'You got this because an admin of {{organisationName}} added you. If that is a mistake, ignore it.',
  },
  reset: {
    subject: 'Reset your Tallywalk password',
    heading: 'Reset your password',
    introduction: 'Hello {{name}}. A new password signs you out on every device.',
    phoneNote: 'Work saved on your phone stays there, and is sent when you sign in again.',
    button: 'Choose a new password',
    footer: 'If you didn’t ask for this, ignore it. Your password stays as it is.',
  },
  instructions:
    'The link works once, for {{duration}}. With your password set, open the Tallywalk app on your phone and sign in. Enter the server address if the app asks for it. If you don’t have the app, ask your admin.',
  clientInstructions:
    'The link works once, for {{duration}}. With your password set, sign in to read the reports of your sites at {{url}}',
  serverAddress: 'Server address',
  email: 'E-mail',
  consoleHint: 'For reports, you can also sign in on a computer at {{url}}',
} as const;
