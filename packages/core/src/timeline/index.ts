export * from './days';
export * from './records';
export * from './series';
export * from './snapshots';
