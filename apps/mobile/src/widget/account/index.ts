export { AccountSettings } from './ui/AccountSettings';
export { DataRemoval } from './ui/DataRemoval';
export { SyncAlerts } from './ui/SyncAlerts';
export { SyncRunner } from './ui/SyncRunner';
export { UnreadNotice } from './ui/UnreadNotice';
