export * from './dues';
export * from './headline';
export * from './months';
export * from './overview';
export * from './sums';
export * from './table';
