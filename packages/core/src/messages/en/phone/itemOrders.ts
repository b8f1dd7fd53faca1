export const itemOrders = {
  checkFix: '{{name}} was fixed {{day}}. Is it still fine?',
  createNew: 'Create new',
  colleagueOrder: 'A colleague created it. They, its assignee and the supervisors see the details.',
} as const;
