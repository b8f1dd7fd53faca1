export * from './format';
export * from './time';
export * from './validation';
