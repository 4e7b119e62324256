export { ErrorBoundary } from '~/shared/ui';
export { NewHoldingView as default } from '~/view/holding-form';
