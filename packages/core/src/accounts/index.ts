export * from './phoneStatus';
export * from './roles';
export * from './sessionSchemas';
export * from './signInNames';
export * from './siteAccess';
export * from './userLabels';
export * from './userSchemas';
export * from './userStatusSchemas';
