import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { priceSeries } from '../tables';

type Series = typeof priceSeries.$inferInsert;

export async function loadSeries(db: Db, instrumentId: string, kind: Series['kind']) {
  const [series] = await db
    .select()
    .from(priceSeries)
    .where(and(eq(priceSeries.instrumentId, instrumentId), eq(priceSeries.kind, kind)));
  return series;
}

export async function saveSeries(db: Db, series: Series) {
  await db
    .insert(priceSeries)
    .values(series)
    .onConflictDoUpdate({ target: [priceSeries.instrumentId, priceSeries.kind], set: series });
}
