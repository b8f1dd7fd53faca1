export * from './escalationRuleSchemas';
export * from './locationSchemas';
export * from './organisationSchemas';
export * from './templateSchemas';
