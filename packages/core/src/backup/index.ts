export * from './file';
export * from './restore';
