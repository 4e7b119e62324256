export * from './limits';
export * from './reading';
export * from './sums';
