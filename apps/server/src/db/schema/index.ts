export * from './accounts';
export * from './changes';
export * from './emailDeliveries';
export * from './inspections';
export * from './jobRuns';
export * from './sessions';
export * from './setup';
export * from './workOrders';
