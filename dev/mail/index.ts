export { pushVersions, signIn } from './client';
export { startMailInbox, type MailInbox } from './inbox';
