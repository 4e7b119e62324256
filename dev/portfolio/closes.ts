import type { Day } from '@kesedar/core/calendar';
import type { KeptCloses } from '@kesedar/core/market';

/** One price a day from `start`, and known to be all that there is. */
export const keptCloses = (start: Day, prices: (number | null)[]): KeptCloses => ({
  state: 'ready',
  start,
  prices,
  covered: { from: '1900-01-01', through: '2999-12-31' },
});
