export const setup = {
  archivedChip: 'Archived',
  rowActions: 'Actions for {{name}}',
  saved: '{{name}} is saved',
  archived: '{{name}} is archived',
  restored: '{{name}} is restored',
  merge: {
    title: 'Not saved yet. Somebody else has just changed this.',
    text: 'The form now has their changes as well as yours. Check it, then save again.',
    conflicts: 'Where you both changed the same thing, yours will replace theirs. They saved:',
    differentOrder: 'A different order',
    emptyValue: 'none',
  },
  nextStep: {
    sites: {
      text: 'Next, {{link}}. Every inspection is of one area.',
      link: 'add a site and its areas',
    },
    templates: {
      text: 'Next, {{link}}. It lists what inspectors rate.',
      link: 'create a template',
    },
    users: {
      text: 'Next, {{link}}. They get an e-mail that says how to start on their phone.',
      link: 'invite your inspectors',
    },
  },
  duplicateName: {
    sites: {
      active: 'Another site has this name',
      archived: 'An archived site has this name',
    },
    templates: {
      active: 'Another template has this name',
      archived: 'An archived template has this name',
    },
    escalationRules: 'Another rule has this name',
  },
} as const;
