export const workOrderEmail = {
  subject: '{{title}}: {{heading}}',
  outdatedSubject: '{{title}} ({{laterChange}}): {{heading}}',
  laterChanges: {
    completed: 'since completed',
    closed: 'since closed',
    cancelled: 'since cancelled',
    reopened: 'since reopened',
    assignedAgain: 'since assigned to you again',
    reassigned: 'since reassigned to {{assigneeName}}',
    rescheduled: 'since given a new due time',
  },
  outdated: {
    completed: 'It has since been completed.',
    closed: 'It has since been closed.',
    cancelled: 'It has since been cancelled.',
    reopened: 'It has since been reopened.',
    assignedAgain: 'It has since been assigned to you again.',
    reassigned: 'It has since been reassigned to {{assigneeName}}.',
  },
  reasons: {
    assigned: {
      title: 'Assigned to you',
      text: '{{authorName}} has assigned this work order to you.',
    },
    unassigned: {
      title: 'Reassigned',
      text: '{{authorName}} has reassigned this work order from you to {{assigneeName}}.',
    },
    completed: {
      title: 'Completed',
      text: '{{authorName}} has completed the work.',
    },
    completedAfterCancellation: {
      title: 'Work done on a cancelled order',
      text: '{{authorName}} completed the work before learning that it was cancelled. The work order stays cancelled.',
    },
    cancelled: {
      title: 'Cancelled',
      text: '{{authorName}} has cancelled this work order. No more work is needed.',
    },
    reopened: {
      title: 'Reopened',
      text: '{{authorName}} has reopened this work order. It needs more work.',
    },
    priority: {
      title: 'Priority now {{priority}}',
      text: '{{authorName}} has changed the priority to {{priority}}.',
    },
    dueAt: {
      title: 'New due time',
      text: '{{authorName}} has moved the due time to {{dueTime}}.',
    },
    note: {
      title: 'New note',
      text: '{{authorName}} has added a note.',
    },
  },
  urgentAssignment: 'Urgent, assigned to you',
  attemptedStatus:
    '{{authorName}} marked it {{status}} after it was reassigned. That has not changed its status.',
  unknownUser: 'Someone',
  otherUser: 'someone else',
  open: 'Open the work order',
  fields: {
    location: 'Where',
    assignee: 'Assigned to',
    photos: 'Photos',
  },
  photos_one: '{{count, number}} photo in Tallywalk',
  photos_other: '{{count, number}} photos in Tallywalk',
  footers: {
    assignee: 'You get this e-mail because this work order is assigned to you.',
    formerAssignee: 'You get this e-mail because this work order was assigned to you.',
    creator: 'You get this e-mail because you created this work order.',
    request: 'You get this e-mail because you oversee the site that this request came from.',
    inactive_creator:
      'You get this e-mail because you are an admin, and the creator of this work order is deactivated.',
    escalated: 'You get this e-mail because this work order was escalated to you.',
    level:
      'You get this e-mail because you are on level {{level}} of the escalation rule for {{siteName}}.',
    admin:
      'You get this e-mail because you are an admin, and level {{level}} of the escalation rule for {{siteName}} has no active user with e-mail.',
  },
} as const;
