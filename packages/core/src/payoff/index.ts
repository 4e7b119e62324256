export type { PayoffDebt } from './debt';
export { isCarrying } from './kinds/card';
export * from './plan';
export * from './ranking';
export * from './sale';
