export { ErrorBoundary } from '~/shared/ui';
export { BackupView as default } from '~/view/backup';
