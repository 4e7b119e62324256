export { ErrorBoundary } from '~/shared/ui';
export { AssetView as default } from '~/view/asset';
