export * from './book';
export * from './family';
export * from './reading';
export * from './schemas';
export * from './shelf';
export * from './stamp';
