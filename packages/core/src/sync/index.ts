export * from './syncSchemas';
