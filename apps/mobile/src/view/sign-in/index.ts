export { CodeView } from './ui/CodeView';
export { EmailView } from './ui/EmailView';
export { KeptRecordsView } from './ui/KeptRecordsView';
