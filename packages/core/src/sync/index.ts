export * from './account';
export * from './holdings';
export * from './merge';
export * from './round';
export * from './wire';
