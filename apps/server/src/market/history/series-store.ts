import { and, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { priceSeries } from '../tables';

type Series = typeof priceSeries.$inferInsert;

export const loadManySeries = (db: Db, ids: string[], kinds: Series['kind'][]) =>
  db
    .select()
    .from(priceSeries)
    .where(and(inArray(priceSeries.instrumentId, ids), inArray(priceSeries.kind, kinds)));

export async function loadSeries(db: Db, instrumentId: string, kind: Series['kind']) {
  const [series] = await loadManySeries(db, [instrumentId], [kind]);
  return series;
}

export async function saveSeries(db: Db, series: Series) {
  await db
    .insert(priceSeries)
    .values(series)
    .onConflictDoUpdate({ target: [priceSeries.instrumentId, priceSeries.kind], set: series });
}
