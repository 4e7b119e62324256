export { AccountSettings } from './ui/AccountSettings';
export { DataRemoval } from './ui/DataRemoval';
export { SyncRunner } from './ui/SyncRunner';
