export * from './areaRankings';
export * from './calendarDays';
export * from './dateTimeInput';
export * from './localReport';
export * from './recipientLink';
export * from './reportAssembly';
export * from './reportQuerySchemas';
export * from './reportSchemas';
