export * from './csv';
export * from './file';
export * from './restore';
