export * from './projections';
export * from './scheduleProjection';
