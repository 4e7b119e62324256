export { notifier } from './notifier';
export * from './permission';
export type { Message, ReminderRequest } from './types';
