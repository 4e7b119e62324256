import { MINUTE_MS } from '@kesedar/core/calendar';
import { z } from 'zod';
import { withoutFloatNoise } from '../price';
import type { QuoteSource } from '../quotes/track';
import { SINGLE_PRECISION_DIGITS } from './reading';

export const goldApi = (symbol: string, id: string): QuoteSource => ({
  name: `gold-api/${symbol.toLowerCase()}`,
  everyMs: 2 * MINUTE_MS,
  expects: [id],
  async read(request) {
    const reply = z
      .object({
        symbol: z.literal(symbol),
        currency: z.literal('USD'),
        price: z.number(),
        updatedAt: z.string(),
      })
      .parse(JSON.parse(await request(`https://api.gold-api.com/price/${symbol}`)));
    const price = withoutFloatNoise(reply.price, SINGLE_PRECISION_DIGITS);
    return [{ id, bid: price, ask: price, asOf: Date.parse(reply.updatedAt) }];
  },
});
