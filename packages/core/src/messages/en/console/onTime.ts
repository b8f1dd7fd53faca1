export const onTime = {
  title: 'Work orders on time',
  link: 'On-time figures',
  definition:
    'A work order counts on the day that it was due. Once it has missed that time it stays late, even if it is moved or cancelled.',
  onTime: 'On time',
  ratio_one: '{{onTimeCount, number}} of {{count, number}} work order',
  ratio_other: '{{onTimeCount, number}} of {{count, number}} work orders',
  lateCount_one: '{{count, number}} late',
  lateCount_other: '{{count, number}} late',
  total: 'Orders',
  late: 'Late',
  median: 'Median time to complete',
  medianCaption: 'From creation, nights and weekends included',
  reopened: 'Reopened',
  reopenedCaption: 'Sent back after completion',
  rowSummary:
    'Late: {{lateCount, number}} of {{totalCount, number}} · Median: {{median}} · Reopened: {{reopenedCount, number}}',
  bySite: 'By site',
  byPriority: 'By priority',
  byAssignee: 'By assignee',
  lateOrders: {
    title: 'Late work orders',
    description:
      'As they are now. The figures above use the assignee and priority at the due time.',
  },
  empty: {
    title: 'No work order was due in this period',
    description: 'Choose a longer period or another site. Open work counts once it is due.',
  },
} as const;
