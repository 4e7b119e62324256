export * from './days';
export * from './records';
export * from './series';
export { planSnapshot } from './snapshots';
