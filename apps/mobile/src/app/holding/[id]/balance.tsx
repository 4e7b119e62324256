export { ErrorBoundary } from '~/shared/ui';
export { BalanceView as default } from '~/view/holding-form';
