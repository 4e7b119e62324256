import type { Kurus } from '@kesedar/core/money';
import { useFormat } from '~/shared/format';

/** An estimate is shown without kuruş. */
export function useRoundLira() {
  const format = useFormat();
  return (amount: Kurus) => format.kurus(amount, { decimals: 0 });
}
