export const navigation = {
  reports: 'Reports',
  coverage: 'Coverage',
  inspections: 'Inspections',
  requests: 'Requests',
  workOrders: 'Work orders',
  sites: 'Sites and areas',
  templates: 'Templates',
  schedules: 'Schedules',
  users: 'Users',
  escalationRules: 'Escalation rules',
  emailLog: 'E-mail log',
  organisation: 'Organisation',
} as const;
