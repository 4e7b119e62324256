export * from './records';
export * from './standing';
