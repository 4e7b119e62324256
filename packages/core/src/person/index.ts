export * from './forms';
export * from './ledger';
export * from './records';
