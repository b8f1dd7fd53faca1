export const requestEmail = {
  subject: 'Fixed: {{location}} (request #{{number}})',
  button: 'See the request',
  requested: 'Requested',
  footer:
    'You get this one e-mail because this address was given with the request. If that wasn’t you, ignore it.',
  assigned: 'This is a request from the building. You are the site’s default assignee.',
} as const;
