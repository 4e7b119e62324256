import { istanbulDay } from '@kesedar/core/calendar';
import { z } from 'zod';
import type { SourceRequest } from '../../outbound';
import type { HistorySource } from '../history/published';
import { marketOf, symbolOf } from '../instruments';
import { closingTime, dayFirst } from '../time';
import { perStockSource } from './reading';

const SITE = 'https://www.isyatirim.com.tr';

async function ask(request: SourceRequest, path: string): Promise<unknown> {
  const url = `${SITE}/_layouts/15/IsYatirim.Website/Common/Data.aspx/${path}`;
  return JSON.parse(
    await request(url, { headers: { referer: `${SITE}/` }, timeoutMs: 30_000, spacingMs: 500 })
  );
}

const quotesSchema = z.union([
  z.array(
    z.object({ symbol: z.string(), last: z.number(), dayClose: z.number(), updateDate: z.string() })
  ),
  // An unknown symbol.
  z.object({ error: z.looseObject({}) }).transform(() => []),
]);

export const isYatirimQuotes = perStockSource('isyatirim/quotes', async (request, id) => {
  const rows = quotesSchema.parse(await ask(request, `OneEndeks?endeks=${symbolOf(id)}`));
  const row = rows.find(({ symbol }) => symbol === symbolOf(id));
  if (!row) return undefined;
  // Its own bid and ask are 0 overnight and at the daily limit.
  const asOf = Date.parse(row.updateDate.replace(/\+03$/, '+03:00'));
  return { id, bid: row.last, ask: row.last, prevClose: row.dayClose, asOf };
});

const daysSchema = z.object({
  ok: z.literal(true),
  value: z.array(
    z.object({
      HGDG_HS_KODU: z.string(),
      HGDG_TARIH: z.string(),
      HG_KAPANIS: z.number().catch(NaN),
    })
  ),
});

export const isYatirimHistory: HistorySource = {
  name: 'isyatirim/history',
  probeId: 'stock:THYAO',
  covers: (id, grain) => marketOf(id) === 'stock' && grain === 'daily',
  async read(request, { id, from, to }) {
    const [start, end] = [from, to].map((at) => dayFirst(istanbulDay(at), '-'));
    const path = `HisseTekil?hisse=${symbolOf(id)}&startdate=${start}&enddate=${end}`;
    // HG_KAPANIS is the close as traded; HGDG_KAPANIS is adjusted.
    return daysSchema
      .parse(await ask(request, path))
      .value.filter((day) => day.HGDG_HS_KODU === symbolOf(id))
      .map((day) => ({ at: closingTime(day.HGDG_TARIH), price: day.HG_KAPANIS }));
  },
};
