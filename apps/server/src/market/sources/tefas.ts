import { DAY_MS, daySchema, HOUR_MS, istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { groupBy, orderBy } from 'es-toolkit';
import { z } from 'zod';
import { SourceError, type SourceRequest } from '../../outbound';
import type { HistorySource } from '../history/published';
import { marketOf, symbolOf } from '../instruments';
import { isPrice } from '../price';
import type { QuoteSource, Reading } from '../quotes/track';
import { istanbulTime, workingDayBefore } from '../time';

const NO_DATA = /out of bounds for length 0|veri bulunamad/i;
const WORKING_DAYS_LISTED = 3;
const ALL_ROWS = 100_000;
/** Any other number of months is refused. */
const PERIODS = [1, 3, 6, 12, 36, 60];

// prettier-ignore
const NO_FILTERS = {
  fonKodu: null, aramaMetni: null, fonTurKod: null, fonGrubu: null, sfonTurKod: null,
  fonTurAciklama: null, kurucuKod: null, sFonTurKod: '', fonKod: '', fonGrup: '', fonUnvanTip: '',
};

const rowSchema = z.object({
  fonKodu: z.string(),
  fonUnvan: z.string().catch(''),
  tarih: daySchema,
  fiyat: z.number().catch(NaN),
});
const replySchema = z.object({
  errorMessage: z.string().nullish(),
  resultList: rowSchema.array().nullable(),
  toplamSayi: z.number().nullish(),
});

async function ask(request: SourceRequest, route: string, query: object) {
  const text = await request(`https://www.tefas.gov.tr/api/funds/${route}`, {
    json: { ...query, dil: 'TR' },
    headers: { accept: 'application/json' },
    spacingMs: 15_000,
    timeoutMs: 45_000,
    maxBytes: 12_000_000,
  });
  if (!text) throw new SourceError('Rate limited');
  const { errorMessage, resultList, toplamSayi } = replySchema.parse(JSON.parse(text));
  if (errorMessage && !NO_DATA.test(errorMessage)) throw new SourceError('Refused the query');
  const rows = (resultList ?? []).map((row) => ({
    id: `fund:${row.fonKodu}`,
    name: row.fonUnvan || row.fonKodu,
    // A day's price is published in its morning.
    at: istanbulTime(`${row.tarih} 09:00`),
    price: row.fiyat,
  }));
  return { rows: rows.filter(({ price }) => isPrice(price)), total: toplamSayi };
}

export function tefasList(name: string, fundType: string): QuoteSource {
  let last: { at: number; total: unknown; readings: Reading[] } | undefined;
  return {
    name: `tefas/${name}`,
    everyMs: 10 * MINUTE_MS,
    async read(request, now) {
      const today = istanbulDay(now);
      const list = (rowCount: number) =>
        ask(request, 'fonGnlBlgSiraliGetir', {
          ...NO_FILTERS,
          fonTipi: fundType,
          basTarih: workingDayBefore(today, WORKING_DAYS_LISTED).replaceAll('-', ''),
          bitTarih: today.replaceAll('-', ''),
          basSira: 1,
          bitSira: rowCount,
        });

      // The list runs to megabytes. Within the hour, an unchanged count of rows confirms it.
      if (last && now - last.at < HOUR_MS && (await list(1)).total === last.total) {
        return last.readings;
      }
      const { rows, total } = await list(ALL_ROWS);
      const byFund = groupBy(orderBy(rows, ['at'], ['desc']), ({ id }) => id);
      const readings = Object.values(byFund).flatMap(([newest, previous]) => {
        if (!newest) return [];
        const { id, name, price, at } = newest;
        return { id, name, bid: price, ask: price, prevClose: previous?.price, asOf: at };
      });
      last = { at: now, total, readings };
      return readings;
    },
  };
}

export const tefasHistory: HistorySource = {
  name: 'tefas/history',
  probeId: 'fund:TI2',
  covers: (id, grain) => marketOf(id) === 'fund' && grain === 'daily',
  async read(request, { id, from, to }) {
    const periyod = PERIODS.find((months) => months * 28 * DAY_MS >= to - from) ?? PERIODS.at(-1);
    const { rows } = await ask(request, 'fonFiyatBilgiGetir', { fonKodu: symbolOf(id), periyod });
    return rows.filter((row) => row.id === id).map(({ at, price }) => ({ at, price }));
  },
};
