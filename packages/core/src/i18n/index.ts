export * from './cityNames';
export * from './i18n';
export * from './translator';
