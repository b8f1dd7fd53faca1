import type { StaffRole } from '@tallywalk/core';

export const DEMO_PASSWORD = 'tallywalk-demo';

export const DEMO_USERS = {
  inspector: { name: 'Maya Okafor', email: 'inspector@example.org', role: 'inspector' },
  assignee: { name: 'Tomás Reyes', email: 'assignee@example.org', role: 'assignee' },
  supervisor: { name: 'Priya Nair', email: 'supervisor@example.org', role: 'supervisor' },
  admin: { name: 'Helen Marsh', email: 'admin@example.org', role: 'admin' },
  secondInspector: { name: 'Daniel Kowalski', email: 'daniel@example.org', role: 'inspector' },
  cleaningLead: { name: 'Grace Mensah', email: 'grace@example.org', role: 'assignee' },
} as const;

export type UserKey = keyof typeof DEMO_USERS;

export function getDemoLogin(role: StaffRole) {
  return { email: DEMO_USERS[role].email, password: DEMO_PASSWORD };
}
