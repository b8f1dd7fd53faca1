const STAFF_ROLES = ['inspector', 'assignee', 'supervisor', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const ROLES = [...STAFF_ROLES, 'client'] as const;
export type Role = (typeof ROLES)[number];

// Every role may read inspections. A permission applies at the user's sites only.
const ROLES_BY_PERMISSION = {
  usePhone: [...STAFF_ROLES],
  runInspections: ['inspector', 'supervisor', 'admin'],
  manageAllWorkOrders: ['supervisor', 'admin'],
  manageSchedules: ['supervisor', 'admin'],
  printLabels: ['supervisor', 'admin'],
  sendScores: ['supervisor', 'admin'],
  voidInspections: ['supervisor', 'admin'],
  readTeamReport: ['supervisor', 'admin'],
  readUserAddresses: ['supervisor', 'admin'],
  readRecipients: ['inspector', 'supervisor', 'admin'],
  useConsole: ['supervisor', 'admin', 'client'],
  makeRequests: ['client'],
  manageSetup: ['admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}

export function isStaff(role: Role): role is StaffRole {
  return role !== 'client';
}

export function isActiveStaff({ active, role }: { active: boolean; role: Role }): boolean {
  return active && isStaff(role);
}
