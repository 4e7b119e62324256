export { AssetView } from './ui/AssetView';
export { EditAssetView } from './ui/EditAssetView';
export { EstimateView } from './ui/EstimateView';
export { NewAssetView } from './ui/NewAssetView';
