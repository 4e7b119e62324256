export * from './check';
export * from './form';
export * from './records';
