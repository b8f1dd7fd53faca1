export * from './escalationEmail';
export * from './inactiveAssigneeEmail';
export * from './pdf';
export * from './workOrderEmail';
