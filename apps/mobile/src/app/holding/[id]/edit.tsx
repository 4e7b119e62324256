export { ErrorBoundary } from '~/shared/ui';
export { EditHoldingView as default } from '~/view/holding-form';
