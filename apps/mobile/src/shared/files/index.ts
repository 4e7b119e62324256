export * from './pick';
export * from './storage';
