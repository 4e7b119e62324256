import { repeatableId } from '../record';
import type { DueOn } from './source';

/**
 * The same on every device that records this payment, so sync keeps one. A second payment towards
 * the same due takes the next id, and leaves the first as it was.
 */
export function paymentIdFor(
  { debt, key }: Pick<DueOn<string, { id: string }>, 'debt' | 'key'>,
  way: string,
  recorded: readonly { id: string }[]
) {
  for (let turn = 0; ; turn += 1) {
    const id = repeatableId('DuePayment', debt.id, key, way, turn);
    if (!recorded.some((record) => record.id === id)) return id;
  }
}
