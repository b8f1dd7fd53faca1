export const formerInspectorEmail = {
  withheld: {
    title: 'Score waiting for you',
    text: 'This inspection has arrived from {{name}}, who may no longer inspect. It is dated after they lost that right, so its score has gone to nobody. Check it, and send the score if it is genuine.',
  },
  released: {
    title: 'From a former inspector',
    text: 'This inspection has arrived from {{name}}, who may no longer inspect. Its score goes to the site’s recipients as usual.',
  },
  button: 'Open the inspection',
  score: 'Score',
  template: 'Template',
  submitted: 'Submitted',
  signOutHint:
    'To stop a deactivated user’s phone from sending more, choose Sign out everywhere under Users.',
  footer: 'You get this e-mail because you are an admin.',
} as const;
