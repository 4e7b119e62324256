export * from './csv';
export * from './read-transactions';
export * from './sheets';
export * from './write-transactions';
