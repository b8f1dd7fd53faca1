export const workOrders = {
  counts:
    '{{activeCount, number}} to do, {{overdueCount, number}} overdue, {{escalatedCount, number}} escalated',
  level: 'Level {{level}}',
  views: {
    label: 'View',
    active: 'To do',
    overdue: 'Overdue',
    escalated: 'Escalated',
    all: 'All',
  },
  filters: {
    allAssignees: 'All assignees',
    anyDate: 'Any date',
    anyPriority: 'Any priority',
  },
  noMatches: {
    title: 'No work orders match',
    description: 'Choose another view, or clear the filters.',
  },
  empty: {
    title: 'Nothing to do',
    description: 'Create a work order, or choose All to see finished ones.',
  },
  reassignment: {
    summary_one: '{{count, number}} work order is with a deactivated user',
    summary_other: '{{count, number}} work orders are with a deactivated user',
    filter: 'Show only work that needs reassigning',
    advice: 'They are deactivated, so nobody is doing this work. Choose somebody else.',
  },
  job: {
    title: 'The job',
    created: 'Created',
    source: 'Found in',
    inspection: 'An inspection',
    workDone: 'Work done',
  },
  assignment: {
    title: 'Who and when',
    resetsEscalation: 'Escalation starts again from the new due time.',
    save: 'Save changes',
    discard: 'Discard',
    saved: 'Work order saved',
  },
  incompleteDueTime: 'Enter the full date and time',
  openEmailLog: 'Open the e-mail log',
  escalation: {
    title: '{{dueText}}, escalated to level {{level}}',
    lastLevel: 'This is the last level, so nobody else will be told',
    noRule: 'This site has no escalation rule, so nobody is told when work is late',
  },
  historyOrder: 'Oldest first · {{timeZone}}',
  note: {
    label: 'New note',
    description:
      'It is e-mailed to the assignee and to whoever created the work order, if they have e-mail.',
    requestDescription:
      'It is e-mailed to the assignee and the site’s supervisors. The person who asked doesn’t see it.',
    required: 'Write a note first',
    added: 'Note added',
  },
  newStatus: 'The work order is {{status}}',
  statusConflict: 'Somebody else changed the status first.',
  transitions: {
    complete: {
      title: 'Complete this work order?',
      submit: 'Complete work order',
    },
    close: {
      title: 'Close this work order?',
      submit: 'Close work order',
    },
    reopen: {
      title: 'Reopen this work order?',
      submit: 'Reopen work order',
    },
    cancel: {
      title: 'Cancel this work order?',
      submit: 'Cancel work order',
    },
  },
  transitionDialog: {
    back: 'Go back',
    finalWarning: 'This is final: the work order can’t be reopened afterwards.',
    completionNote: 'What was done',
    optionalNote: 'Note (optional)',
  },
} as const;
