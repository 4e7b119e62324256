import { setTimeout as sleep } from 'node:timers/promises';
import { healthSchema } from '@kesedar/core/api';
import { HOUR_MS } from '@kesedar/core/calendar';
import { seriesPrices } from '@kesedar/core/offer';
import type { Db } from '@kesedar/server/db/database';
import { RANGE_MS, thinByAge } from '@kesedar/server/market/history/ranges';
import { saveSeries } from '@kesedar/server/market/history/series-store';
import { SELLERS } from '@kesedar/server/offers/sellers/index';
import { sourceNameOf } from '@kesedar/server/offers/sellers/seller';
import { loadOffers, savePage } from '@kesedar/server/offers/store';
import { sellerPages } from '@kesedar/server/offers/tables';
import { eq } from 'drizzle-orm';
import { mapValues, range, round, uniqBy } from 'es-toolkit';
import { simulatedPrice } from '../sources';

/** Resolves once every seller has been visited, whether it answered or not. */
export async function offersReady(serverUrl: string): Promise<void> {
  const { sources } = healthSchema.parse(await (await fetch(`${serverUrl}/health`)).json());
  const names = SELLERS.map(sourceNameOf);
  if (sources.some(({ name, state }) => state === 'idle' && names.includes(name))) {
    await sleep(200).then(() => offersReady(serverUrl));
  }
}

/** As if the server had seen the shop whose price stands still since then. */
async function backdateFrozenShop(db: Db, since: number) {
  const at = new Date(since).toISOString();
  for (const page of await db
    .select()
    .from(sellerPages)
    .where(eq(sellerPages.sellerId, 'altin-dukkani'))) {
    await savePage(db, {
      ...page,
      offers: page.offers.map((offer) => ({ ...offer, at, frozen: true })),
      standings: mapValues(page.standings, () => ({ since, frozen: true as const })),
    });
  }
}

/** Gives each current offer a made-up month that follows the simulated gram price. */
export async function storeOfferHistory(db: Db, moving: boolean) {
  const now = Date.now();
  await backdateFrozenShop(db, now - RANGE_MS['1M']);
  const offers = await loadOffers(db, now);
  const gramAt = (at: number) => simulatedPrice('gram-gold', at, moving);
  const month = range(now - RANGE_MS['1M'], now + 1, HOUR_MS);
  const path = thinByAge(
    month.map((at) => ({ at, price: gramAt(at) / gramAt(now) })),
    RANGE_MS['1M']
  );
  const series = SELLERS.flatMap((seller) => seriesPrices(offers, seller.id, now));
  for (const { id, price } of uniqBy(series, (one) => one.id)) {
    const points = path.map((point) => ({ at: point.at, price: round(price * point.price, 2) }));
    await saveSeries(db, { instrumentId: id, kind: 'recorded', points, refreshAt: now });
  }
}
