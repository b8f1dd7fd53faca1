export const deactivation = {
  deactivate: {
    label: 'Deactivate',
    title: 'Deactivate {{name}}?',
    introduction:
      'They can’t sign in until you reactivate them. Their name stays on their records.',
    success: '{{name}} is deactivated',
  },
  remove: {
    label: 'Remove',
    title: 'Remove {{name}}?',
    introduction: 'They leave your organisation. Their name stays on their records.',
    success: '{{name}} is removed',
  },
  handOver: {
    label: 'Hand over',
    title: 'Hand over from {{name}}',
    introduction: 'They can no longer sign in.',
    success: 'The handover from {{name}} is saved',
  },
  onlyAdmin: 'This is the only admin who can sign in. Make another active user an admin first.',
  inactiveAssignee: 'The new assignee has been deactivated. Choose somebody else.',
  noResponsibilities: 'They have no open work orders, get no scores and are in no escalation rule.',
  workOrders: {
    count_one: '{{count, number}} open work order',
    count_other: '{{count, number}} open work orders',
    link: 'See all {{count, number}}',
    reassignTo: 'Reassign to',
    nobody: 'Nobody yet',
    hint: 'Work that stays with them is marked “Needs reassigning”.',
    clear: 'Reassign to nobody',
  },
  requestSiteCount_one: 'Gets the requests of {{count, number}} site',
  requestSiteCount_other: 'Gets the requests of {{count, number}} sites',
  scores: {
    siteCount_one: 'Gets the scores of {{count, number}} site',
    siteCount_other: 'Gets the scores of {{count, number}} sites',
    stop: 'Stop sending them scores',
    hint: 'Their report links stop working too. Reactivating them doesn’t undo this.',
  },
  escalations: {
    heading: 'Escalations that will no longer reach them',
    level: '{{ruleName}}, level {{level}}',
    emptyLevel:
      '{{ruleName}}, level {{level}}: nobody else on it gets e-mail, so the admins will be told',
  },
} as const;
