export const fields = {
  name: 'Name',
  email: 'E-mail',
  password: 'Password',
  site: 'Site',
  area: 'Area',
  code: 'Code',
  template: 'Template',
  status: 'Status',
  result: 'Result',
  actions: 'Actions',
} as const;
