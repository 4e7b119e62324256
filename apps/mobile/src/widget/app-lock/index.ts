export { AppLock } from './ui/AppLock';
export { AppLockSetting } from './ui/AppLockSetting';
