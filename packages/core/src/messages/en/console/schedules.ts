export const schedules = {
  schedule: 'Schedule',
  subtitle: 'What must be inspected, and how often',
  add: 'Add schedule',
  search: 'Find a schedule or a site',
  inspector: 'Inspector',
  anyInspector: 'Any inspector',
  siteCount_one: '{{count, number}} site',
  siteCount_other: '{{count, number}} sites',
  showCoverage: 'Show coverage',
  workload: {
    title: 'Asks for',
    none: 'No areas',
    month_one: 'About {{count, number}} inspection a month',
    month_other: 'About {{count, number}} inspections a month',
    year_one: 'About {{count, number}} inspection a year',
    year_other: 'About {{count, number}} inspections a year',
  },
  empty: {
    title: 'No schedules yet',
    description:
      'Say how often areas must be inspected. Inspectors then see what is due, and reports show what was missed.',
  },
  deletion: {
    action: 'Delete',
    title: 'Delete {{name}}?',
    effect:
      'Its coverage disappears from every report, past ones too. The inspections stay. This can’t be undone.',
    alternative: 'To stop it and keep its history, archive it instead.',
    done: '{{name}} is deleted',
  },
} as const;
