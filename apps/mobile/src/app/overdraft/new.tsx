export { ErrorBoundary } from '~/shared/ui';
export { OverdraftFormView as default } from '~/view/overdraft';
