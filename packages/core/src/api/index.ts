export * from './batches';
export * from './error';
export * from './market';
