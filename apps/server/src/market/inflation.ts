import { inflationPointSchema } from '@kesedar/core/api';
import { HOUR_MS } from '@kesedar/core/calendar';
import type { Api, ServerContext } from '../context';
import type { Poller } from '../outbound';
import { tcmbInflation } from './sources/tcmb-inflation';
import { priceIndex } from './tables';

export function serveInflation(app: Api, { db }: ServerContext, poller: Poller) {
  poller.add({
    name: tcmbInflation.name,
    everyMs: 6 * HOUR_MS,
    async run(request) {
      const months = await tcmbInflation.read(request);
      await db.transaction(async (tx) => {
        await tx.delete(priceIndex);
        await tx.insert(priceIndex).values(months);
      });
    },
  });

  app.get(
    '/inflation',
    {
      schema: {
        summary: 'The consumer price index (TÜFE, 2025 = 100), oldest first',
        response: { 200: inflationPointSchema.array() },
      },
    },
    async () => db.select().from(priceIndex).orderBy(priceIndex.month)
  );
}
