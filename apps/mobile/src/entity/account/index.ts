export { requestCode } from './api/auth';
export * from './model/account';
export { adoptOrphans } from './model/orphans';
export { letGo, putBack, type Overruled } from './model/overruled';
export { discardKeptRecords, readKeptRecords, uploadKeptRecords } from './model/ownership';
export { readQueue } from './model/queue';
export { useAccount, type Account } from './model/session';
export { retrySync, syncNow, useOverruled, useQueue, useSyncRound } from './model/sync';
export { RecordCounts } from './ui/RecordCounts';
