export * from './accounts';
export * from './common';
export * from './design';
export * from './inspections';
export * from './reports';
export * from './setup';
export * from './sync';
export * from './work-orders';
