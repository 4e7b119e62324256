import { DAY_MS, HOUR_MS, istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { daySchema } from '@kesedar/core/schema';
import { groupBy, orderBy, retry } from 'es-toolkit';
import { z } from 'zod';
import { CONNECTION_FAILED, SourceError, type SourceRequest } from '../../outbound';
import type { HistorySource } from '../history/published';
import { marketOf, symbolOf } from '../instruments';
import { isPrice } from '../price';
import type { QuoteSource, Reading } from '../quotes/track';
import { istanbulTime, workingDayBefore } from '../time';

const TEFAS = 'https://www.tefas.gov.tr';
const SECOND_HOST = 'https://fonturkey.com.tr';
const RETRIES_OF_DROPPED = 2;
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

// prettier-ignore
const NO_FILTERS_AT_SECOND_HOST = {
  fonKod: null, sfonTurKod: null, fonGrup: null, fonTurKod: null, fonUnvanTip: null,
  kurucuKod: null, fonTurAciklama: null,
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

const wasDropped = (error: unknown) =>
  error instanceof SourceError && error.message === CONNECTION_FAILED;

/** The second host stands in for one that is down, never for one that limits or refuses us. */
const ifDown =
  <Reply>(standIn: () => Promise<Reply>) =>
  (error: unknown) =>
    error instanceof SourceError && (error.status ?? 500) >= 500
      ? standIn()
      : Promise.reject(error);

async function ask(request: SourceRequest, host: string, route: string, query: object) {
  const send = () =>
    request(`${host}/api/funds/${route}`, {
      json: { ...query, dil: 'TR' },
      headers: { accept: 'application/json', referer: `${host}/` },
      spacingMs: 15_000,
      timeoutMs: 45_000,
      maxBytes: 12_000_000,
    });
  const text = await retry(send, { retries: RETRIES_OF_DROPPED, shouldRetry: wasDropped });
  if (!text) throw new SourceError('Rate limited', 429);
  const { errorMessage, resultList, toplamSayi } = replySchema.parse(JSON.parse(text));
  if (errorMessage && !NO_DATA.test(errorMessage)) throw new SourceError('Refused the query');
  const rows = (resultList ?? []).map((row) => ({
    id: `fund:${row.fonKodu}`,
    name: row.fonUnvan || undefined,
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
    lists: 'fund',
    async read(request, now) {
      const today = istanbulDay(now);
      const query = {
        fonTipi: fundType,
        basTarih: workingDayBefore(today, WORKING_DAYS_LISTED).replaceAll('-', ''),
        bitTarih: today.replaceAll('-', ''),
      };
      const list = (bitSira: number) =>
        ask(request, TEFAS, 'fonGnlBlgSiraliGetir', {
          ...NO_FILTERS,
          ...query,
          basSira: 1,
          bitSira,
        });
      // The list runs to megabytes. Within the hour, an unchanged count of rows confirms it.
      const listIfChanged = async () =>
        last && now - last.at < HOUR_MS && (await list(1)).total === last.total
          ? last
          : list(ALL_ROWS);

      const reply = await listIfChanged().catch(
        ifDown(() =>
          ask(request, SECOND_HOST, 'fonGnlBlgSiraliGetirDosya', {
            ...NO_FILTERS_AT_SECOND_HOST,
            ...query,
          })
        )
      );
      if ('readings' in reply) return reply.readings;
      const { rows, total } = reply;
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
    const askAt = (host: string) =>
      ask(request, host, 'fonFiyatBilgiGetir', { fonKodu: symbolOf(id), periyod });
    const { rows } = await askAt(TEFAS).catch(ifDown(() => askAt(SECOND_HOST)));
    return rows.filter((row) => row.id === id).map(({ at, price }) => ({ at, price }));
  },
};
