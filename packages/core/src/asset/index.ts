export * from './forms';
export * from './records';
export * from './value';
