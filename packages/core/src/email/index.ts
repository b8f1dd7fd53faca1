export * from './emailLogSchemas';
