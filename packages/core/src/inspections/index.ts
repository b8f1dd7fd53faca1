export * from './evaluation';
export * from './inspectionSchemas';
export * from './itemOutcomes';
export * from './ordering';
export * from './permissions';
export * from './resultText';
export * from './scoring';
export * from './submission';
