export * from './escalationRules';
export * from './language';
export * from './workOrders';
