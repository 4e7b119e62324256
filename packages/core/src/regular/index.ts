export * from './forms';
export * from './occurrences';
export * from './records';
