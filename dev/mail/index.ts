export { pushVersions, signIn } from './client';
export { startMailInbox } from './inbox';
