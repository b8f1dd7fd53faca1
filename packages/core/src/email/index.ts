export * from './emailLogSchemas';
export * from './scoreDelivery';
export * from './sendingTimes';
