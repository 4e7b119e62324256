import { addDays, istanbulDay, MINUTE_MS, type Day } from '@kesedar/core/calendar';
import { CURRENCY_CODES } from '@kesedar/server/market/instruments';
import { closingTime, dayFirst } from '@kesedar/server/market/time';
import { findKey, round } from 'es-toolkit';
import type { SimulatedHosts } from '../gateway';
import { FUNDS_BY_TYPE, LISTINGS, SIMULATED_STOCKS } from './listings';
import { lastTraded, type SimulatedMarket } from './model';
import { istanbulClock, percentChange, seconds, ticks, workingDays } from './wire';

type Query = Record<string, string | undefined>;

function scanner({ quote }: SimulatedMarket, columns: string[]) {
  const data = SIMULATED_STOCKS.map(({ id, symbol, name }) => {
    const { ask, close, tradedAt } = quote(id);
    const cells: Record<string, unknown> = {
      name: symbol,
      description: name,
      close: ask,
      change_abs: round(ask - close, 2),
      change: percentChange({ ask, close }),
      currency: 'TRY',
      update_time: seconds(tradedAt),
      update_mode: 'delayed_streaming_900',
    };
    return { s: `BIST:${symbol}`, d: columns.map((column) => cells[column] ?? null) };
  });
  return { totalCount: data.length, data };
}

function yahooChart({ quote, askAt }: SimulatedMarket, symbol: string, query: Query) {
  const id =
    findKey(CURRENCY_CODES, (code) => symbol === `${code}TRY=X`) ??
    SIMULATED_STOCKS.find((stock) => symbol === `${stock.symbol}.IS`)?.id;
  if (typeof id !== 'string') return undefined;
  const { ask, close, tradedAt } = quote(id);
  const from = query.period1 ? Number(query.period1) * 1000 : tradedAt;
  const times =
    query.interval === '1d'
      ? workingDays(istanbulDay(from), istanbulDay(tradedAt)).map(closingTime)
      : ticks(from, tradedAt, 5 * MINUTE_MS).filter((at) => lastTraded(id, at) === at);
  const meta = {
    currency: 'TRY',
    symbol,
    regularMarketPrice: ask,
    regularMarketTime: seconds(tradedAt),
    chartPreviousClose: close,
    validRanges: ['1d', '5d', '1mo', '1y', '5y', 'max'],
  };
  const closes = times.map((at) => Math.fround(askAt(id, Math.min(at, tradedAt))));
  const chart = { meta, timestamp: times.map(seconds), indicators: { quote: [{ close: closes }] } };
  return { chart: { result: [chart], error: null } };
}

function isYatirim({ quote, askAt }: SimulatedMarket, query: Query) {
  const { endeks, hisse, startdate = '', enddate = '' } = query;
  const id = `stock:${endeks ?? hisse}`;
  if (!LISTINGS.has(id)) return endeks ? { error: { code: 'EINVAL' } } : { ok: true, value: [] };
  if (endeks) {
    const { ask, close, tradedAt } = quote(id);
    const updateDate = `${istanbulDay(tradedAt)}T${istanbulClock(tradedAt)}.000+03`;
    return [{ symbol: endeks, last: ask, bid: 0, ask: 0, dayClose: close, updateDate }];
  }
  const value = workingDays(dayFirst(startdate, '-'), dayFirst(enddate, '-')).map((day) => ({
    HGDG_HS_KODU: hisse,
    HGDG_TARIH: dayFirst(day, '-'),
    HG_KAPANIS: askAt(id, closingTime(day)),
  }));
  return { ok: true, errorCode: null, value };
}

interface FundQuery {
  fonTipi: string;
  fonKodu: string;
  basTarih: string;
  bitSira: number;
  periyod?: number;
}

function tefas({ quote, now }: SimulatedMarket, query: FundQuery) {
  const rowsSince = (from: Day, funds: typeof SIMULATED_STOCKS) =>
    workingDays(from, istanbulDay(lastTraded('fund:', now()))).flatMap((tarih) =>
      funds.map(({ id, symbol, name }) => ({
        fonKodu: symbol,
        fonUnvan: name,
        tarih,
        fiyat: quote(id, closingTime(tarih)).ask,
      }))
    );
  const refusal = (errorMessage: string) => ({ errorCode: null, errorMessage, resultList: null });

  if (query.periyod !== undefined) {
    if (![1, 3, 6, 12, 36, 60].includes(query.periyod)) return refusal('Sistem Hatası!!');
    const fund = LISTINGS.get(`fund:${query.fonKodu}`);
    const from = addDays(istanbulDay(now()), -Math.round(query.periyod * 30.44));
    return { errorMessage: null, resultList: rowsSince(from, fund ? [fund] : []) };
  }
  const from = query.basTarih.replace(/(\d{4})(\d\d)/, '$1-$2-');
  const rows = rowsSince(from, FUNDS_BY_TYPE[query.fonTipi] ?? []).reverse();
  if (rows.length === 0) return refusal('Index 0 out of bounds for length 0');
  return { errorMessage: null, resultList: rows.slice(0, query.bitSira), toplamSayi: rows.length };
}

export const securityHosts = (market: SimulatedMarket): SimulatedHosts => ({
  'scanner.tradingview.com': ({ body }) => scanner(market, (body as { columns: string[] }).columns),
  'www.borsaistanbul.com': () =>
    [
      'BILESEN KODU;BULTEN_ADI;ENDEKS KODU',
      'CONSTITUENT CODE;CONSTITUENT NAME;INDEX CODE',
      ...SIMULATED_STOCKS.map(({ symbol, name }) => `${symbol}.E;${name};XU100`),
    ].join('\r\n'),
  'query1.finance.yahoo.com': ({ url }) =>
    yahooChart(market, url.pathname.replace(/.*\//, ''), Object.fromEntries(url.searchParams)),
  'www.isyatirim.com.tr': ({ url }) => isYatirim(market, Object.fromEntries(url.searchParams)),
  'www.tefas.gov.tr': ({ body }) => tefas(market, body as FundQuery),
});
