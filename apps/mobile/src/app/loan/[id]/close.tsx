export { ErrorBoundary } from '~/shared/ui';
export { LoanClosingView as default } from '~/view/loan';
