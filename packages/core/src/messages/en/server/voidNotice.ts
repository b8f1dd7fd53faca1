export const voidNotice = {
  subject: 'Withdrawn: {{location}}',
  title: 'This inspection was withdrawn',
  text: '{{organisationName}} voided it, so its score no longer counts in any report.',
  advice: 'Please disregard the score that you were sent.',
  reason: 'Reason',
  withdrawn: 'Withdrawn',
  withdrawnBy: 'By',
  footer: 'You get this e-mail because you were sent this inspection.',
} as const;
