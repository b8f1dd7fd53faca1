export const requestSettings = {
  title: 'Set up requests',
  off: 'Off. Turn them on to let people in the building report a problem from a door label.',
  on: {
    chip: 'On',
    text: 'Each request becomes a work order for {{name}}.',
  },
  inactiveAssignee: {
    chip: 'Needs an assignee',
    text: 'Requests still go to {{name}}, who can no longer do them.',
  },
  accepts: 'Accept requests',
  acceptsHint:
    'Anyone who scans a door label can report a problem, with no account. So can this site’s clients, when signed in.',
  assignee: 'Default assignee',
  assigneeHint: 'Gets a Normal work order for each request.',
} as const;
