export * from './client';
export * from './leases';
export * from './numbers';
export * from './poller';
export * from './repeat';
export * from './source-error';
export * from './sources';
