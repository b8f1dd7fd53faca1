export * from './errors';
export * from './fieldSchemas';
export * from './limits';
export * from './querySchemas';
export * from './search';
export * from './text';
export * from './timeUnits';
