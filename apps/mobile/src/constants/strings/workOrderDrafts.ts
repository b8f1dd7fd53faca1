export const WORK_ORDER_DRAFT_STRINGS = {
  heading: 'Work order drafts',
  untitled: 'No title yet',
  notSent: 'Draft, not sent',
  kinds: {
    create: 'New work order',
    edit: 'Edit',
    note: 'Note',
    complete: 'Completion note',
    close: 'Closing note',
    reopen: 'Reopening note',
    cancel: 'Reason to cancel',
  },
  leaveTitle: 'Keep what you entered?',
  leaveMessage: 'A draft stays on this phone. Nobody is told until you finish it.',
  keep: 'Keep as draft',
  kept: 'Your draft is on the Home screen.',
};
