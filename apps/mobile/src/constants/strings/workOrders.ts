export const WORK_ORDER_STRINGS = {
  listTitle: 'Work orders',
  detailTitle: 'Work order',
  newTitle: 'New work order',
  editTitle: 'Edit work order',
  tabs: { assignedToMe: 'Assigned to me', createdByMe: 'Created by me', allWorkOrders: 'All' },
  emptyTabs: {
    assignedToMe: 'Nothing is assigned to you.',
    createdByMe: "You haven't created a work order yet. Tap + to add one.",
    allWorkOrders: 'There are no work orders yet. Tap + to add one.',
  },
  title: 'Title',
  description: 'Description',
  site: 'Site',
  area: 'Area',
  wholeSite: 'Whole site',
  priority: 'Priority',
  assignee: 'Assignee',
  due: 'Due',
  newDue: 'New due time',
  pastDueHint: 'This time has already passed.',
  save: 'Save',
  addNote: 'Add note',
  history: 'History',
  completionNote: 'Completion note',
  notDownloaded: "This work order isn't here so far. This phone has more to download.",
  unavailable:
    "This work order isn't on your phone any more. It may have been given to someone else.",
  reassigned: 'This work order has been given to someone else.',
  saveAsNote: 'You can still save what you entered as a note.',
  noteSaved: 'Your note is saved.',
  assignedToYou: 'Assigned to you',
  unknownUser: 'someone',
  errors: {
    not_allowed: "You can't do that to this work order any more.",
    unavailable: "This work order isn't on your phone any more.",
  },
  formatNewStatus: (status: string) => `This work order is now ${status.toLowerCase()}.`,
  formatAssignee: (name: string) => `Assigned to ${name}`,
  formatInactiveUser: (name: string) => `${name} (deactivated)`,
  formatDue: (time: string) => `Due ${time}`,
  formatEscalation: (level: number) => `Escalated · level ${level}`,
  formatSource: (itemText?: string) =>
    itemText ? `From inspection: ${itemText}` : 'From an inspection',
};

const OPTIONAL_NOTE = 'Note (optional)';

export const ACTION_DIALOG_STRINGS = {
  note: { title: 'Add a note', noteLabel: 'Note', confirmLabel: 'Save' },
  complete: {
    title: 'Complete this work order',
    noteLabel: 'What was done',
    confirmLabel: 'Complete',
  },
  close: {
    title: 'Close this work order for good?',
    noteLabel: OPTIONAL_NOTE,
    confirmLabel: 'Close',
  },
  reopen: { title: 'Reopen this work order?', noteLabel: OPTIONAL_NOTE, confirmLabel: 'Reopen' },
  cancel: {
    title: 'Cancel this work order for good?',
    noteLabel: 'Reason (optional)',
    confirmLabel: 'Cancel work order',
  },
};
