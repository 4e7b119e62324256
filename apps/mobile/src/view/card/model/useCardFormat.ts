import type { Kurus } from '@kesedar/core/money';
import { useFormat } from '~/shared/format';

export function useCardFormat() {
  const format = useFormat();
  return {
    ...format,
    /** For rows: kuruş only where there are some. */
    brief: (amount: Kurus) => format.kurus(amount, { decimals: amount % 100 ? 2 : 0 }),
  };
}
