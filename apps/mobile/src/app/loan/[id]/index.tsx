export { ErrorBoundary } from '~/shared/ui';
export { LoanView as default } from '~/view/loan';
