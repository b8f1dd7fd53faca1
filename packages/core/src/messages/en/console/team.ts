export const team = {
  title: 'By inspector',
  description: 'Most inspections first',
  inspector: 'Inspector',
  median: 'Median time',
  seconds: '{{seconds}} s',
  minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  rowSummary_one: '{{count, number}} inspection, in {{median}}',
  rowSummary_other: '{{count, number}} inspections, median {{median}}',
  definition:
    'An inspection’s time runs from its start until it is submitted, pauses included. An average also reflects the areas that each person inspects. Voided inspections are left out.',
} as const;
