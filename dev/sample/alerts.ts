import type { Day } from '@kesedar/core/calendar';
import { put, repeatableId } from '@kesedar/core/record';
import { tradingDay } from './portfolio';

/** Round levels about a tenth away from today's price, so that both are still waiting. */
export function sampleAlerts(today: Day, moving: boolean) {
  const gram = Number(tradingDay(today, 0, moving).priceOf('gram-gold', 0));
  const near = (price: number) => String(Math.round(price / 100) * 100);
  return [
    put('PriceAlert', {
      id: repeatableId('sample', 'gold rises'),
      kind: 'above',
      subject: 'gram-gold',
      side: 'bid',
      level: near(gram * 1.1),
    }),
    put('PriceAlert', {
      id: repeatableId('sample', 'cheap bar'),
      kind: 'offer',
      subject: 'bar-5g',
      method: 'transfer',
      level: near(gram * 5 * 0.9),
    }),
  ];
}
