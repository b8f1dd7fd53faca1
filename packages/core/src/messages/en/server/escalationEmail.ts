export const escalationEmail = {
  toAssignee: {
    notStarted: 'This work order is {{duration}} overdue. You have not started it.',
    started:
      'This work order is {{duration}} overdue. It is in progress, and you have not completed it.',
  },
  toOthers: {
    notStarted: 'This work order is {{duration}} overdue. {{name}} has not started it.',
    started:
      'This work order is {{duration}} overdue. It is in progress, and {{name}} has not completed it.',
  },
  outdated: {
    completed: 'This work order was overdue, and has since been completed.',
    closed: 'This work order was overdue, and has since been closed.',
    cancelled: 'This work order was overdue, and has since been cancelled.',
    rescheduled: 'This work order was overdue, and has since been given a new due time.',
  },
  inactiveAssignee: '{{name}} is deactivated, so it needs a new assignee.',
  latestNote: 'Latest note from {{name}}',
} as const;
