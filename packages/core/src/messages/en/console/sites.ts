export const sites = {
  listLabel: 'Sites',
  subtitle: 'Where you inspect, and who gets the scores',
  search: 'Search sites',
  add: 'Add site',
  scoresGoTo: 'Scores go to',
  escalation: 'Escalation',
  noRule: 'No rule',
  empty: {
    title: 'No sites yet',
    description:
      'A site is a building, and its areas are the rooms that get inspected. Add one, or import them all from a spreadsheet.',
  },
  area: {
    count_one: '{{count, number}} area',
    count_other: '{{count, number}} areas',
    none: 'No areas',
  },
  recipient: {
    count_one: '{{count, number}} recipient',
    count_other: '{{count, number}} recipients',
    none: 'No recipients',
  },
  back: 'All sites',
  notFound: 'This site wasn’t found',
  edit: 'Edit site',
  archivedNotice:
    'This site is archived. Phones no longer offer it, and its past inspections stay in reports.',
  noRecipientsNotice: 'Nobody gets this site’s scores by e-mail.',
  dialog: {
    recipients: 'Recipients',
    recipientsHint:
      'They get each inspection’s score, notes and photos, and need no account. Type e-mail addresses, or paste them from an e-mail or a spreadsheet.',
    invalidRecipient: '“{{entry}}” isn’t an address like name@example.org',
    rule: 'Escalation rule',
    noRulesHint: 'Add one under Escalation rules, then choose it here.',
  },
  restore: 'Restore site',
  archive: {
    button: 'Archive site',
    title: 'Archive {{name}}?',
    text_one:
      'It has {{count, number}} open work order. Archiving cancels nothing: open work stays with its assignee and can still escalate. Phones stop offering the site for new work.',
    text_other:
      'It has {{count, number}} open work orders. Archiving cancels nothing: open work stays with its assignee and can still escalate. Phones stop offering the site for new work.',
    link: 'See its work orders',
  },
} as const;
