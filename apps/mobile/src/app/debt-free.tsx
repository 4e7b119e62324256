export { ErrorBoundary } from '~/shared/ui';
export { DebtFreeView as default } from '~/view/debt-free';
