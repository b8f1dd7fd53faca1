import { formatCount } from '@tallywalk/core';

export const REASSIGNMENT_STRINGS = {
  needsReassigning: 'Needs reassigning',
  showFiltered: 'Show only work to reassign',
  showAll: 'Show all work orders',
  formatSummary: (orderCount: number) =>
    `${formatCount(orderCount, 'work order is', 'work orders are')} with a deactivated user.`,
  formatAdvice: (name: string) =>
    `${name} is deactivated, so nobody is doing this work. Edit it and choose another assignee.`,
};
