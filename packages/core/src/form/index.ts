export * from './fields';
export * from './message';
export * from './typing';
