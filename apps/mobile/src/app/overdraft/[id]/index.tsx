export { ErrorBoundary } from '~/shared/ui';
export { OverdraftView as default } from '~/view/overdraft';
