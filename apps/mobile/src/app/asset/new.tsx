export { ErrorBoundary } from '~/shared/ui';
export { NewAssetView as default } from '~/view/asset';
