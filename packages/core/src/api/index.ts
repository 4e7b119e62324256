export * from './error';
export * from './market';
