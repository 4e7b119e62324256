export * from './fold';
export * from './language';
