export const morningEmail = {
  missed_one: '{{count, number}} inspection missed',
  missed_other: '{{count, number}} inspections missed',
  dueToday_one: '{{count, number}} inspection due today',
  dueToday_other: '{{count, number}} inspections due today',
  heading: 'Your sites on {{date}}',
  titles: {
    missed: 'Missed',
    due: 'Due by the end of today',
  },
  areasAndMore_one: '{{labels}} and {{count, number}} more area',
  areasAndMore_other: '{{labels}} and {{count, number}} more areas',
  progress: '{{completedCount, number}} of {{requiredCount, number}} so far',
  omitted_one: 'The Coverage page has {{count, number}} more.',
  omitted_other: 'The Coverage page has {{count, number}} more.',
  lateSync: 'An inspection that is still on a phone counts as soon as that phone syncs.',
  open: 'Open Coverage',
  footer: 'You get this e-mail because you supervise these sites.',
} as const;
