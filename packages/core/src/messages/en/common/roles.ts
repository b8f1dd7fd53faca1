export const roles = {
  inspector: 'Inspector',
  assignee: 'Assignee',
  supervisor: 'Supervisor',
  admin: 'Admin',
  client: 'Client',
} as const;
