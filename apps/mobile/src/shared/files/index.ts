export * from './pick';
export * from './text';
