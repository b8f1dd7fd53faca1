export * from './errors';
export * from './fieldSchemas';
export * from './limits';
export * from './text';
export * from './timeUnits';
