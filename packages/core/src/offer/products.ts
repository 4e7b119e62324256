import { z } from 'zod';
import type { Decimal } from '../money';

export const PRODUCT_KEYS = [
  'bar-1g',
  'bar-2.5g',
  'bar-5g',
  'bar-10g',
  'bar-20g',
  'bar-50g',
  'bar-100g',
  'quarter-coin',
  'half-coin',
  'full-coin',
] as const;
export const productKeySchema = z.enum(PRODUCT_KEYS);
export type ProductKey = z.infer<typeof productKeySchema>;

interface GoldProduct {
  grams: Decimal;
  /** The mint's 22 carat Ziynet series. A product without one is a 24 carat bar. */
  coin?: 'quarter' | 'half' | 'full';
}

export const GOLD_PRODUCTS: Readonly<Record<ProductKey, GoldProduct>> = {
  'bar-1g': { grams: '1' },
  'bar-2.5g': { grams: '2.5' },
  'bar-5g': { grams: '5' },
  'bar-10g': { grams: '10' },
  'bar-20g': { grams: '20' },
  'bar-50g': { grams: '50' },
  'bar-100g': { grams: '100' },
  'quarter-coin': { grams: '1.754', coin: 'quarter' },
  'half-coin': { grams: '3.508', coin: 'half' },
  'full-coin': { grams: '7.016', coin: 'full' },
};
