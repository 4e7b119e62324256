export { ErrorBoundary } from '~/shared/ui';
export { HoldingView as default } from '~/view/holding';
