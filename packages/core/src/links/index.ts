export * from './appLinks';
