export * from './account';
export * from './billing';
export * from './cut-calendar';
export * from './records';
export * from './standing';
export * from './statements';
export * from './writes';
