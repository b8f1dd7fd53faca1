export const ROLES = ['inspector', 'assignee', 'supervisor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  inspector: 'Inspector',
  assignee: 'Assignee',
  supervisor: 'Supervisor',
  admin: 'Admin',
};

// Every role may read inspections and create work orders, so neither is a permission.
const ROLES_BY_PERMISSION = {
  runInspections: ['inspector', 'supervisor', 'admin'],
  manageAllWorkOrders: ['supervisor', 'admin'],
  sendScores: ['supervisor', 'admin'],
  useConsole: ['supervisor', 'admin'],
  manageSetup: ['admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}
