export * from './language';
export * from './workOrderDrafts';
export * from './workOrders';
