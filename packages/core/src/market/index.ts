export * from './bank-table';
export * from './banks';
export * from './catalogue';
export * from './dealing';
export * from './history';
export * from './instrument';
export * from './quote';
export * from './search';
