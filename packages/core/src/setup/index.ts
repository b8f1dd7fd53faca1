export * from './areaImportSchemas';
export * from './areaLabels';
export * from './escalationRuleSchemas';
export * from './locationSchemas';
export * from './matchKeys';
export * from './organisationSchemas';
export * from './pastedLists';
export * from './templateSchemas';
