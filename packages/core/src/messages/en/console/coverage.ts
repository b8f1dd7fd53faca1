export const coverage = {
  export: 'Export CSV',
  allSchedules: 'All schedules',
  areaRatio_one: '{{inspectedAreaCount, number}} of {{count, number}} area',
  areaRatio_other: '{{inspectedAreaCount, number}} of {{count, number}} areas',
  noSchedules: {
    title: 'Nothing is scheduled yet',
    description: 'Once a site has a schedule, this page shows what was done and what was missed.',
  },
  noMatches: {
    title: 'Nothing is scheduled here',
    description: 'Choose other dates or fewer filters.',
  },
  counts: {
    missed: 'Missed',
    due: 'Due now',
  },
  states: {
    due: 'Due',
    missed: 'Missed',
    excused: 'Excused',
  },
  metrics: {
    noEndedPeriod: 'No ended period to count',
    noRunningPeriod: 'No period is running',
    running: 'Now: {{progress}}',
    required_one: 'Of {{count, number}} required in ended periods',
    required_other: 'Of {{count, number}} required in ended periods',
    dueToday: { all: 'Today', some: '{{count, number}} today' },
    dueBy: { all: 'By {{date}}', some: '{{count, number}} by {{date}}' },
  },
  sites: {
    title: 'By site',
    description: 'Lowest coverage first',
    running: 'Current period',
  },
  grid: {
    search: 'Find an area',
    missedOnly: 'Only with misses',
    now: 'Now',
    ratio: '{{completedCount, number}} of {{requiredCount, number}}',
    otherAreas: 'Other areas',
    empty: 'This schedule asks for nothing on these dates.',
    truncated:
      'The grid shows the last {{periodCount}} periods. The totals and the export have them all.',
  },
} as const;
