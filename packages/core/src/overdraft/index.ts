export * from './forms';
export * from './records';
export * from './usage';
export * from './writes';
