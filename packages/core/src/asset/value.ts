import { groupBy, orderBy } from 'es-toolkit';
import { remove, type Records, type Write } from '../record';
import type { Asset, AssetEstimate } from './records';

function valuedAsset(asset: Asset, recorded: readonly AssetEstimate[] = []) {
  const estimates = orderBy(recorded, ['date', 'updatedAt', 'id'], ['desc']);
  const [latest] = estimates;
  const stateShare = asset.kind === 'pension' ? (latest?.stateShare ?? 0) : 0;
  return {
    asset,
    /** Newest first. */
    estimates,
    latest,
    stateShare,
    /** What it counts for in net worth. */
    value: (latest?.value ?? 0) + (asset.countsStateShare ? stateShare : 0),
  };
}

export type ValuedAsset = ReturnType<typeof valuedAsset>;

/** Each at its newest estimate, the most valuable first. */
export function valuedAssets(book: Records<'Asset' | 'AssetEstimate'>): ValuedAsset[] {
  const estimates = groupBy(book.AssetEstimate, ({ assetId }) => assetId);
  return orderBy(
    book.Asset.map((asset) => valuedAsset(asset, estimates[asset.id])),
    ['value', ({ asset }) => asset.id],
    ['desc']
  );
}

export const planAssetRemoval = ({ asset, estimates }: ValuedAsset): Write[] => [
  remove('Asset', asset.id),
  ...estimates.map(({ id }) => remove('AssetEstimate', id)),
];
