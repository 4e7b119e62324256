export { ErrorBoundary } from '~/shared/ui';
export { EstimateView as default } from '~/view/asset';
