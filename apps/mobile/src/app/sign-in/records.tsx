export { ErrorBoundary } from '~/shared/ui';
export { KeptRecordsView as default } from '~/view/sign-in';
