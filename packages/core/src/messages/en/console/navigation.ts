export const navigation = {
  reports: 'Reports',
  inspections: 'Inspections',
  workOrders: 'Work orders',
  sites: 'Sites and areas',
  templates: 'Templates',
  users: 'Users',
  escalationRules: 'Escalation rules',
  emailLog: 'E-mail log',
  organisation: 'Organisation',
} as const;
