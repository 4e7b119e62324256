import { istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { z } from 'zod';
import type { RequestOptions, SourceRequest } from '../../outbound';
import type { HistorySource } from '../history/published';
import { marketOf, symbolOf } from '../instruments';
import type { QuoteSource, Reading } from '../quotes/track';
import { closingTime, dayFirst, lastClosingTime } from '../time';
import { GOLD_CERTIFICATE, NOT_SHARES } from './borsa-istanbul';
import { BIST_DELAY_MINUTES, perStockSource } from './reading';

export const IS_YATIRIM = 'https://www.isyatirim.com.tr';
const INDEX = /^X\w{4}$/;

export async function askIsYatirim(
  request: SourceRequest,
  path: string,
  { headers, json }: RequestOptions = {}
): Promise<unknown> {
  const text = await request(`${IS_YATIRIM}/_layouts/15/IsYatirim.Website/${path}`, {
    headers: { referer: `${IS_YATIRIM}/`, ...headers },
    json,
    timeoutMs: 30_000,
    spacingMs: 500,
  });
  return JSON.parse(text);
}

const ask = (request: SourceRequest, call: string) =>
  askIsYatirim(request, `Common/Data.aspx/${call}`);

export const isYatirimCode = (id: string) => symbolOf(id).replace('.', '');

const figure = z.number().catch(NaN);
const rowSchema = z.object({
  symbol: z.string().catch(''),
  last: figure,
  dayClose: figure,
  updateDate: z.string().catch(''),
});

/** Its own bid and ask are 0 overnight and at the daily limit, so the last trade is both. */
function readingOf(
  { symbol, last, dayClose, updateDate }: z.infer<typeof rowSchema>,
  now: number
): Reading {
  const id = symbol === isYatirimCode(GOLD_CERTIFICATE) ? GOLD_CERTIFICATE : `stock:${symbol}`;
  // Until the day's first trade.
  if (last === 0) return { id, bid: dayClose, ask: dayClose, asOf: lastClosingTime(now) };
  // Overnight the close becomes the last trade, which would wipe out the day's move.
  const prevClose = last === dayClose ? undefined : dayClose;
  return {
    id,
    bid: last,
    ask: last,
    prevClose,
    asOf: Date.parse(updateDate.replace(/\+03$/, '+03:00')),
  };
}

export const isYatirimMarket: QuoteSource = {
  name: 'isyatirim/quotes',
  everyMs: MINUTE_MS,
  lists: 'stock',
  expects: ['stock:THYAO', 'stock:ASELS'],
  delayMinutes: BIST_DELAY_MINUTES,
  async read(request, now) {
    const rows = rowSchema.array().parse(await ask(request, 'TumHisseSenetleri'));
    const stocks = rows.filter(({ symbol }) => !INDEX.test(symbol));
    return [...stocks.map((row) => readingOf(row, now)), ...NOT_SHARES];
  },
};

const unknownSymbol = z.object({ error: z.looseObject({}) }).transform(() => []);

export const isYatirimSingle = perStockSource(
  { name: 'isyatirim/quotes/single', perStockOf: 'stock', delayMinutes: BIST_DELAY_MINUTES },
  async (request, id, now) =>
    z
      .union([rowSchema.array(), unknownSymbol])
      .parse(await ask(request, `OneEndeks?endeks=${isYatirimCode(id)}`))
      .map((row) => readingOf(row, now))
      .find((reading) => reading.id === id)
);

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
    const path = `HisseTekil?hisse=${isYatirimCode(id)}&startdate=${start}&enddate=${end}`;
    // HG_KAPANIS is the close as traded; HGDG_KAPANIS is adjusted.
    return daysSchema
      .parse(await ask(request, path))
      .value.filter((day) => day.HGDG_HS_KODU === isYatirimCode(id))
      .map((day) => ({ at: closingTime(day.HGDG_TARIH), price: day.HG_KAPANIS }));
  },
};
