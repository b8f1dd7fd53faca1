export * from './roles';
export * from './sessionSchemas';
export * from './userLabels';
export * from './userSchemas';
export * from './userStatusSchemas';
