export * from './accountEmail';
export * from './emailLayout';
export * from './escalationEmail';
export * from './formerInspectorEmail';
export * from './inactiveAssigneeEmail';
export * from './pdf';
export * from './testEmail';
export * from './workOrderEmail';
