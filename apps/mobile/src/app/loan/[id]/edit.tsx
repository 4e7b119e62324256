export { ErrorBoundary } from '~/shared/ui';
export { LoanFormView as default } from '~/view/loan';
