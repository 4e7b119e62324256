import { PRODUCT_KEYS } from '@kesedar/core/offer';
import { ALTINKAYNAK } from './altinkaynak';
import { MARKETPLACES } from './marketplaces';
import type { Seller } from './seller';
import { SHOPS } from './shops';

export const SELLERS: readonly Seller[] = [
  ALTINKAYNAK,
  ...SHOPS.map((shop) => ({ ...shop, kind: 'shop' as const })),
  ...MARKETPLACES.map((site) => ({ ...site, kind: 'marketplace' as const, covers: PRODUCT_KEYS })),
];
