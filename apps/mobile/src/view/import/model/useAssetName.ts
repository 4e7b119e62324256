import { instrumentIdOf, type AssetRow } from '@kesedar/core/import';
import { useInstrumentNames } from '~/entity/quote';

/** What the app calls the thing behind a document's code: "Gram gold" for XAU. */
export function useAssetName() {
  const namesOf = useInstrumentNames();
  return (asset: Partial<AssetRow>) =>
    asset.instrumentId || asset.symbol ? namesOf(instrumentIdOf(asset)).title : (asset.name ?? '');
}
