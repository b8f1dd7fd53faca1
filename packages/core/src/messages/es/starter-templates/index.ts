export * from './appa';
export * from './fireSafety';
export * from './kitchen';
export * from './office';
export * from './patientRoom';
export * from './washroom';
