export { assetForm, estimateForm, newAssetForm, planNewAsset } from './forms';
export {
  ASSET_KINDS,
  assetEstimateSchema,
  assetSchema,
  type Asset,
  type AssetEstimate,
  type AssetKind,
} from './records';
export { planAssetRemoval, valuedAssets, type ValuedAsset } from './value';
