export * from './figures';
export * from './products';
export * from './ranking';
export * from './schemas';
export * from './series';
