export const bulkChange = {
  sites: {
    title_one: 'Change {{count, number}} site',
    title_other: 'Change {{count, number}} sites',
    saved_one: '{{count, number}} site is changed',
    saved_other: '{{count, number}} sites are changed',
  },
  areas: {
    title_one: 'Change {{count, number}} area',
    title_other: 'Change {{count, number}} areas',
    saved_one: '{{count, number}} area is changed',
    saved_other: '{{count, number}} areas are changed',
  },
  selection: 'Selection',
  select: 'Select {{name}}',
  selectAll: 'Select all {{total, number}}',
  operation: 'What to change',
  operations: {
    add: 'Add recipients',
    remove: 'Remove recipients',
    replace: 'Replace all recipients',
  },
  clearHint: 'Leave it empty to clear it',
} as const;
