import type { CardAccount } from '@kesedar/core/card';
import { toLira, type Kurus } from '@kesedar/core/money';
import { useFormat } from '~/shared/format';

/** Formats whose amounts are in the currency of one of a card's balances. */
export function useCardFormat({ currency }: Pick<CardAccount, 'currency'> = {}) {
  const format = useFormat();
  const kurus: typeof format.kurus = (amount, digits) =>
    format.money(toLira(amount), currency, digits);
  return {
    ...format,
    kurus,
    unit: currency ?? 'TRY',
    /** For rows: kuruş only where there are some. */
    brief: (amount: Kurus) => kurus(amount, { decimals: amount % 100 ? 2 : 0 }),
  };
}
