export * from './areaImport';
export * from './format';
export * from './roles';
export * from './time';
export * from './validation';
export * from './workOrderHistory';
export * from './workOrders';
