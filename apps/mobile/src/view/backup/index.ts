export { BackupView } from './ui/BackupView';
