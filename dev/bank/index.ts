export { CardBank } from './bank';
export * from './life';
export type * from './papers';
