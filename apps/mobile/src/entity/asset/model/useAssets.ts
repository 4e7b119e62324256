import { valuedAssets } from '@kesedar/core/asset';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useRecords } from '~/shared/db';

export function useAssets() {
  const Asset = useRecords('Asset');
  const AssetEstimate = useRecords('AssetEstimate');
  return useMemo(() => valuedAssets({ Asset, AssetEstimate }), [Asset, AssetEstimate]);
}

/** The asset that the address names, unless it has been deleted. */
export function useRoutedAsset() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAssets().find(({ asset }) => asset.id === id);
}
