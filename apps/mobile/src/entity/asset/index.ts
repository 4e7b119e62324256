export { ASSET_ICONS, assetName } from './model/display';
export { useAssets, useRoutedAsset } from './model/useAssets';
