export { ErrorBoundary } from '~/shared/ui';
export { TransactionView as default } from '~/view/holding-form';
