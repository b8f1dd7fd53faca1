export const inactiveAssigneeEmail = {
  heading_one: '{{count}} work order of {{name}}',
  heading_other: '{{count}} work orders of {{name}}',
  text: '{{name}} is deactivated, so nobody is doing this work. Choose a new assignee.',
  openList: 'Open the list',
  wholeList_one: '{{count}} work order',
  wholeList_other: '{{count}} work orders',
  partialList: 'The first {{listedCount}} due',
  footer: 'You get this e-mail because you are an admin.',
} as const;
