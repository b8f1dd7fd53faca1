export * from './roles';
export * from './sessionSchemas';
export * from './userSchemas';
export * from './userStatusSchemas';
