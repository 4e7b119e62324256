export { requestCode } from './api/auth';
export * from './model/account';
export { countRecords } from './model/counts';
export { readQueue } from './model/queue';
export { retrySync, syncNow, useQueue, useSyncRound } from './model/sync';
export { RecordCounts } from './ui/RecordCounts';
