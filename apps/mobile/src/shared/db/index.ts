export { cachedQuery, recallReply } from './cachedQuery';
export { claimDatabase } from './claim';
export { NewerDatabaseError } from './connection';
export { loadDevice, useBook, useRecord, useRecords, useSetting } from './device';
export * from './interruption';
export { preferencesSchema, type Settings } from './settings';
export { outbox, records } from './tables';
export * from './transact';
export { readVersions } from './versions';
