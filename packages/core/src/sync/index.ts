export * from './clockOffset';
export * from './syncSchemas';
