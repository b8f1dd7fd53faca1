export const coverage = {
  percent: '{{percent}} coverage',
  soFar: '{{completedCount, number}} of {{requiredCount, number}} so far',
  inspectedAreas_one: '{{inspectedAreaCount, number}} of {{count, number}} area inspected',
  inspectedAreas_other: '{{inspectedAreaCount, number}} of {{count, number}} areas inspected',
  outstanding: {
    due_one: '{{count, number}} due',
    due_other: '{{count, number}} due',
    missed_one: '{{count, number}} missed',
    missed_other: '{{count, number}} missed',
    excused_one: '{{count, number}} excused',
    excused_other: '{{count, number}} excused',
  },
} as const;
