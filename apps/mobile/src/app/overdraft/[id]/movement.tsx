export { ErrorBoundary } from '~/shared/ui';
export { MovementView as default } from '~/view/overdraft';
