export * from './dues';
export * from './months';
export * from './overview';
