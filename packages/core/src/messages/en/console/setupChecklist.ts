export const setupChecklist = {
  title: 'Set up Tallywalk',
  progress: '{{doneCount}} of {{total}} done',
  hide: 'Hide',
  done: 'Done',
  addByHand: 'Add by hand',
  sites: {
    title: 'Add your sites and areas',
    description: 'Every inspection is of one area.',
    action: 'Import a room list',
  },
  templates: {
    title: 'Add a template',
    description: 'It lists what inspectors rate.',
    action: 'Import a checklist',
  },
  users: {
    title: 'Add your staff',
    description: 'They inspect and fix things from their phones.',
    action: 'Import a staff list',
  },
  recipients: {
    title: 'Choose who gets the scores',
    description: 'No site has recipients yet. Select sites to add them to many at once.',
    action: 'Add recipients',
  },
  escalation: {
    title: 'Choose who hears of overdue work',
    description: 'No site has an escalation rule yet.',
    action: 'Set up escalation',
  },
  schedules: {
    title: 'Plan regular inspections',
    description: 'Optional. Phones then show what is due, and reports what was missed.',
    action: 'Set up schedules',
  },
} as const;
