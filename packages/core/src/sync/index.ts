export * from './account';
export * from './merge';
export * from './round';
export * from './wire';
