export const escalationRules = {
  title: 'Escalation rules',
  subtitle:
    'When a work order is due, and who is told when it is overdue, besides its assignee and its creator',
  empty: {
    title: 'No escalation rules yet',
    description:
      'Without one, nobody is e-mailed when a work order runs late. One default rule covers every site.',
  },
  add: 'Add rule',
  edit: 'Edit',
  editLabel: 'Edit {{name}}',
  editTitle: 'Edit rule',
  usage_one: 'Used by {{count, number}} site',
  usage_other: 'Used by {{count, number}} sites',
  unused: 'Not in use',
  chooseForSite: 'Choose it for a site',
  name: 'Name',
  level: {
    add: 'Add level',
    remove: 'Remove level {{level}}',
    delay: 'Overdue by',
    unit: 'Unit',
    recipients: 'People to e-mail',
    defaultRecipients: 'The admins',
    noMatches: 'Nobody else matches',
  },
  units: {
    minute: 'minutes',
    hour: 'hours',
    day: 'days',
  },
  summary: {
    noLevels: 'Overdue work orders aren’t escalated.',
    immediateLevel: 'When a work order is overdue, e-mail {{names}}',
    firstLevel: 'When a work order is {{delay}} overdue, e-mail {{names}}',
    laterLevel: 'at {{delay}} overdue, e-mail {{names}}',
    admins: 'the admins',
  },
} as const;
