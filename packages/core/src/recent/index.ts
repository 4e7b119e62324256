export * from './descriptions';
export * from './repeats';
