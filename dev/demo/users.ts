import type { Role } from '@tallywalk/core';

export const DEMO_PASSWORD = 'tallywalk-demo';

export interface DemoUser {
  name: string;
  role: Role;
  email?: string;
  username?: string;
  /** Without it, the user has all sites. */
  siteNames?: readonly string[];
}

export const DEMO_USERS = {
  inspector: { name: 'Maya Okafor', email: 'inspector@example.org', role: 'inspector' },
  assignee: {
    name: 'Tomás Reyes',
    email: 'assignee@example.org',
    role: 'assignee',
    siteNames: ['Harbour Office', 'Northgate School', 'Riverside Library'],
  },
  supervisor: { name: 'Priya Nair', email: 'supervisor@example.org', role: 'supervisor' },
  admin: { name: 'Helen Marsh', email: 'admin@example.org', role: 'admin' },
  client: {
    name: 'Owen Pritchard',
    email: 'client@example.org',
    role: 'client',
    siteNames: ['Harbour Office'],
  },
  siteSupervisor: {
    name: 'Samir Haddad',
    email: 'samir@example.org',
    role: 'supervisor',
    siteNames: ['Harbour Office', 'Elm Street Clinic'],
  },
  cleaner: {
    name: 'Rosa Quintero',
    username: 'rosa',
    role: 'assignee',
    siteNames: ['Harbour Office'],
  },
  secondInspector: { name: 'Daniel Kowalski', email: 'daniel@example.org', role: 'inspector' },
  cleaningLead: {
    name: 'Grace Mensah',
    email: 'grace@example.org',
    role: 'assignee',
    siteNames: [],
  },
} as const satisfies Record<string, DemoUser>;

export type UserKey = keyof typeof DEMO_USERS;

/** The logins that `npm run dev` prints. */
export const LISTED_LOGINS: [description: string, userKey: UserKey][] = [
  ['inspector', 'inspector'],
  ['assignee', 'assignee'],
  ['cleaner without e-mail', 'cleaner'],
  ['supervisor', 'supervisor'],
  ['supervisor of two sites', 'siteSupervisor'],
  ['admin', 'admin'],
  ['client', 'client'],
];

export function getDemoLogin(userKey: UserKey) {
  const user = DEMO_USERS[userKey];
  return { email: 'email' in user ? user.email : user.username, password: DEMO_PASSWORD };
}
