export * from './forms';
export * from './records';
export * from './standing';
export * from './writes';
