export { ReminderRunner } from './ui/ReminderRunner';
export { ReminderSettings } from './ui/ReminderSettings';
