export * from './workOrderSchemas';
