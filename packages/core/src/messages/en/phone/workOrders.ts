export const workOrders = {
  newTitle: 'New work order',
  editTitle: 'Edit work order',
  emptyTabs: {
    assignedToMe: 'Nothing is assigned to you.',
    createdByMe: "You haven't created a work order yet. Tap + to add one.",
    allWorkOrders: 'There are no work orders yet. Tap + to add one.',
  },
  wholeSite: 'Whole site',
  pastDueHint: 'This time has already passed.',
  save: 'Save',
  numberedTitle: 'Work order {{number}}',
  noMatch: 'No work order on this phone matches. Try its number, or fewer words.',
  overdueAtSites: 'Overdue at your sites ({{orderCount, number}})',
  waitingToClose: 'Waiting to be closed ({{orderCount, number}})',
  onTime: 'On time, in {{duration}}',
  notDownloaded: "This work order isn't here so far. This phone has more to download.",
  unavailable:
    "This work order isn't on your phone any more. It may have been given to someone else.",
  reassigned: 'This work order has been given to someone else.',
  newStatus: 'This work order is now {{status}}.',
  saveAsNote: 'You can still save what you entered as a note.',
  noteSaved: 'Your note is saved.',
  assignedToYou: 'Assigned to you',
  assignedTo: 'Assigned to {{name}}',
  unknownUser: 'someone',
  escalationLevel: 'Escalated · level {{level}}',
  sourceInspection: 'From an inspection',
  sourceItem: 'From inspection: {{label}}, {{rating}}',
  errors: {
    not_allowed: "You can't do that to this work order any more.",
    unavailable: "This work order isn't on your phone any more.",
  },
  actions: {
    note: {
      title: 'Add a note',
      noteLabel: 'Note',
      confirm: 'Save',
    },
    complete: {
      title: 'Complete this work order',
      noteLabel: 'What was done',
      confirm: 'Complete',
    },
    close: {
      title: 'Close this work order for good?',
      noteLabel: 'Note (optional)',
      confirm: 'Close work order',
    },
    reopen: {
      title: 'Reopen this work order?',
      noteLabel: 'Note (optional)',
      confirm: 'Reopen',
    },
    cancel: {
      title: 'Cancel this work order for good?',
      noteLabel: 'Reason (optional)',
      confirm: 'Cancel work order',
    },
  },
  reassignment: {
    summary_one: '{{count, number}} work order is with a deactivated user.',
    summary_other: '{{count, number}} work orders are with a deactivated user.',
    showFiltered: 'Show only work to reassign',
    showAll: 'Show all work orders',
    advice:
      '{{name}} is deactivated, so nobody is doing this work. Edit it and choose another assignee.',
  },
  conflict: {
    title: 'Your change to “{{title}}”',
    lastChange: 'Your last status change',
    reassigned:
      'It has been given to someone else. Your change had no effect, but is in its history.',
    unlinkedFinding:
      'That work order has ended, so nobody is fixing what you found. Create a new one from the inspection.',
    open: 'See the work order',
    openInspection: 'See the inspection',
    dismiss: 'Dismiss',
  },
} as const;
