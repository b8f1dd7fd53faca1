export const recipientSettings = {
  recipient: 'Recipient',
  changeFor: 'Change the e-mails for {{email}}',
  title: 'What this recipient gets',
  scores: 'Scores',
  scoresHint: 'They can change this themselves, from a link in any e-mail.',
  unsubscribed: 'Unsubscribed',
  unsubscribedHint:
    'They unsubscribed. Only they can undo it, from the link in any earlier e-mail.',
  review: 'Monthly review',
  reviewHint: 'One PDF on the third of each month, for the sites where they have this on.',
  reviewDeclined:
    'They turned this off. They must allow it again, from the link in any earlier e-mail.',
  language: 'Language',
  automaticLanguage: 'Automatic',
  applyToOthers_one: 'Use the same at their other site',
  applyToOthers_other: 'Use the same at their {{count, number}} other sites',
} as const;
