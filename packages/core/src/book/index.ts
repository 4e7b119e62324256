export * from './book';
export * from './schemas';
export * from './stamp';
