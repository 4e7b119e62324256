export { ErrorBoundary } from '~/shared/ui';
export { WorthRecordsView as default } from '~/view/net-worth';
