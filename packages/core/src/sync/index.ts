export * from './appVersion';
export * from './clockOffset';
export * from './recordKinds';
export * from './syncSchemas';
