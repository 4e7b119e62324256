export { ErrorBoundary } from '~/shared/ui';
export { HistoryView as default } from '~/view/import';
