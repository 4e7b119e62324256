export { ErrorBoundary } from '~/shared/ui';
export { ManualPriceView as default } from '~/view/holding-form';
