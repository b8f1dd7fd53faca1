export * from './coverage';
export * from './coverageSchemas';
export * from './dueWork';
export * from './periods';
export * from './scheduleHistory';
export * from './scheduleSchemas';
export * from './scheduleText';
export * from './tallies';
