export * from './fields';
export * from './message';
export { groupDigits, readNumber } from './numbers';
export * from './proposals';
export * from './typing';
