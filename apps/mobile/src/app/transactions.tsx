export { ErrorBoundary } from '~/shared/ui';
export { TransactionsView as default } from '~/view/transactions';
