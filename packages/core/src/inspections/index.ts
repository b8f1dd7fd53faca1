export * from './inspectionSchemas';
export * from './itemOutcomes';
export * from './scoring';
export * from './submission';
