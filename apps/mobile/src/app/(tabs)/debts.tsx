export { ErrorBoundary } from '~/shared/ui';
export { DebtsView as default } from '~/view/debts';
