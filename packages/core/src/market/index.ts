export * from './banks';
export * from './catalogue';
