export const scoreEmails = {
  title: 'Score e-mails',
  withheld: {
    title: 'This score is waiting for an admin',
    text: 'The inspection is dated after its inspector was deactivated or given another role, so it hasn’t been e-mailed. It counts in reports.',
  },
  notSent: 'This score hasn’t been e-mailed to anyone',
  noRecipients: 'No recipients are set for this site',
  logLink: 'The e-mail log has the reason',
  send: 'Send the score',
  dialog: {
    title: 'Send the score?',
    text: 'It goes to those on this site’s list who get this kind of score, even if they already have it.',
    submit: 'Send',
  },
  alreadyQueued: 'The score is already waiting to be sent',
  queued_one: 'Sending the score to {{count, number}} recipient',
  queued_other: 'Sending the score to {{count, number}} recipients',
} as const;
