import type { Asset, AssetKind } from '@kesedar/core/asset';
import { i18n } from '~/shared/i18n';
import type { IconName } from '~/shared/ui';

export const ASSET_ICONS: Record<AssetKind, IconName> = {
  home: 'home-outline',
  car: 'car-outline',
  pension: 'umbrella-outline',
  other: 'cube-outline',
};

/** One left unnamed goes by its kind. */
export const assetName = ({ name, kind }: Pick<Asset, 'name' | 'kind'>) =>
  name || i18n.t(`worth:asset.names.${kind}`);
