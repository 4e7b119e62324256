export { NetWorthView } from './ui/NetWorthView';
export { WorthRecordsView } from './ui/WorthRecordsView';
