export * from './format';
export * from './time';
export * from './validation';
export * from './workOrderHistory';
export * from './workOrders';
