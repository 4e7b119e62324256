export * from './limits';
export * from './reading';
export * from './records';
export * from './sums';
