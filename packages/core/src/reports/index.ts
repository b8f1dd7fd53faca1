export * from './calendarDays';
export * from './localReport';
export * from './recipientLink';
export * from './reportAssembly';
export * from './reportQuerySchemas';
export * from './reportSchemas';
export * from './timeFormatting';
