export { default as Big } from 'big.js';
export * from './amounts';
export * from './currency';
export * from './decimal';
export * from './fixed';
export { shareOf } from './fraction';
export * from './interest';
export * from './kurus';
