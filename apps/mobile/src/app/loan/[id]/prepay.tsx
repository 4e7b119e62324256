export { ErrorBoundary } from '~/shared/ui';
export { PrepaymentView as default } from '~/view/loan';
