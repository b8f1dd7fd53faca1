export const readings = {
  title: 'Readings over time',
  value: 'Reading',
  count_one: '{{count, number}} reading',
  count_other: '{{count, number}} readings',
  failingCount_one: '{{count, number}} outside the limits',
  failingCount_other: '{{count, number}} outside the limits',
  minValue: 'Min {{limit}}',
  maxValue: 'Max {{limit}}',
  chartLabel: '{{label}} over time. The arrow keys move between readings.',
  truncated: 'The oldest readings are left out. Choose a shorter period to see them.',
} as const;
