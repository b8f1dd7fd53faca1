export const areaRankings = {
  lowest: {
    title: 'Lowest areas',
    description: 'Across all sites in this report',
    average: 'Average',
  },
  skipped: {
    title: 'Areas left out',
    description_one:
      '{{count, number}} area was inspected in the period before, and not in this one',
    description_other:
      '{{count, number}} areas were inspected in the period before, and not in this one',
    average: 'Last average',
  },
  noDecline: {
    heading: 'No site’s average fell',
    warning_one: 'But {{count, number}} area from the period before was left out.',
    warning_other: 'But {{count, number}} areas from the period before were left out.',
  },
} as const;
