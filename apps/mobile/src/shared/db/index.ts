export { cachedQuery, recallReply } from './cachedQuery';
export { claimDatabase, retryOpening } from './claim';
export { connect, InsecurePageError, NewerDatabaseError } from './connection';
export { DEFAULT_SETTINGS } from './defaultSettings';
export { loadDevice, useBook, useRecord, useRecords, useSetting, useUnreadCount } from './device';
export { takeInterruption, transactLong } from './interruption';
export { refigure } from './refigure';
export { preferencesSchema, type Settings } from './settings';
export { outbox, overruled, records, remains, visits } from './tables';
export {
  changeSettings,
  changeView,
  commit,
  transact,
  type DeviceTransaction,
  type WritePlan,
} from './transact';
export { eachOf, isAmong, queueVersions, readHeld, readVersions, selectQueued } from './versions';
export { noteVisits } from './visits';
