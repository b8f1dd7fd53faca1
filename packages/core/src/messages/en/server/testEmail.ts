export const testEmail = {
  subject: 'Test e-mail from Tallywalk',
  heading: 'E-mail is working',
  text: 'Scores, work orders and escalations are sent the same way as this message. Use the button to check that links work too.',
  button: 'Open the console',
  footer: 'You asked for this test on {{time}}.',
} as const;
