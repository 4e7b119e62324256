export { ErrorBoundary } from '~/shared/ui';
export { EditAssetView as default } from '~/view/asset';
