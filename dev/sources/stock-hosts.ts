import type { CorporateAction } from '@kesedar/core/api';
import { addDays, istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { instrumentOf, isStock, isUsStock } from '@kesedar/core/market';
import { CURRENCY_CODES } from '@kesedar/server/market/instruments';
import { isYatirimCode } from '@kesedar/server/market/sources/is-yatirim';
import { yahooSymbol } from '@kesedar/server/market/sources/yahoo';
import { closingTime, dayEnd, dayFirst, istanbulTime } from '@kesedar/server/market/time';
import { keyBy } from 'es-toolkit';
import type { SimulatedHosts } from '../gateway';
import { actionsOf, dilutionSince } from './actions';
import { LISTINGS, SIMULATED_STOCKS, SIMULATED_US_STOCKS } from './listings';
import { lastTraded, type SimulatedMarket } from './model';
import { istanbulClock, seconds, ticks, workingDays } from './wire';

type Query = Record<string, string | undefined>;

/** İş Yatırım dates a capital increase by its registration. */
const DAYS_TO_REGISTRATION = 6;

const stockIds = () => [...LISTINGS.keys()].filter(isStock);

/** Yahoo divides prices and dividends by every later split, and ignores rights issues. */
const afterSplits = (amount: number, id: string, at: number) =>
  amount / dilutionSince(id, at, ['split']);

function yahooEvents(id: string) {
  const actions = actionsOf(id).map((action) => ({ ...action, at: closingTime(action.date) }));
  const splits = actions
    .filter((action) => action.kind === 'split')
    .map(({ at, factor, divisor }) => ({
      date: seconds(at),
      numerator: factor,
      denominator: divisor,
    }));
  const dividends = actions
    .filter((action) => action.kind === 'dividend')
    .map(({ at, gross }) => ({ date: seconds(at), amount: afterSplits(gross, id, at) }));
  return {
    splits: keyBy(splits, ({ date }) => date),
    dividends: keyBy(dividends, ({ date }) => date),
  };
}

function yahooChart({ quote, askAt }: SimulatedMarket, symbol: string, query: Query) {
  const id = [...Object.keys(CURRENCY_CODES), ...stockIds()].find(
    (known) => yahooSymbol(known) === symbol
  );
  if (!id) return undefined;
  const { ask, close, tradedAt } = quote(id);
  const from = query.period1 ? Number(query.period1) * 1000 : tradedAt;
  const times =
    query.interval === '1d'
      ? workingDays(istanbulDay(from), istanbulDay(tradedAt)).map(
          isUsStock(id) ? dayEnd : closingTime
        )
      : ticks(from, tradedAt, 5 * MINUTE_MS).filter((at) => lastTraded(id, at) === at);
  const meta = {
    currency: instrumentOf(id).currency,
    symbol,
    longName: LISTINGS.get(id)?.name,
    regularMarketPrice: ask,
    regularMarketTime: seconds(tradedAt),
    chartPreviousClose: close,
    validRanges: ['1d', '5d', '1mo', '1y', '5y', 'max'],
  };
  const closes = times.map((at) =>
    Math.fround(afterSplits(askAt(id, Math.min(at, tradedAt)), id, at))
  );
  const chart = {
    meta,
    timestamp: times.map(seconds),
    events: yahooEvents(id),
    indicators: { quote: [{ close: closes }] },
  };
  return { chart: { result: [chart], error: null } };
}

function capitalRow(action: CorporateAction) {
  if (action.kind === 'dividend') {
    return {
      SHT_KODU: '04',
      SHHE_TARIH: istanbulTime(action.date),
      SHHE_NAKIT_TM_ORAN: action.gross * 100,
      SHHE_NAKIT_TM_ORAN_NET: action.net && action.net * 100,
    };
  }
  const SHHE_TARIH = istanbulTime(addDays(action.date, DAYS_TO_REGISTRATION));
  return action.kind === 'rights'
    ? { SHT_KODU: '01', SHHE_TARIH, SHHE_BDLI_ORAN: action.ratio * 100 }
    : { SHT_KODU: '02', SHHE_TARIH, SHHE_BDSZ_IK_ORAN: (action.factor / action.divisor - 1) * 100 };
}

function isYatirim({ quote, askAt }: SimulatedMarket, call: string, query: Query) {
  function rowOf(id: string) {
    const { ask, close, tradedAt } = quote(id);
    const updateDate = `${istanbulDay(tradedAt)}T${istanbulClock(tradedAt)}.000+03`;
    return { symbol: isYatirimCode(id), last: ask, bid: 0, ask: 0, dayClose: close, updateDate };
  }
  if (call === 'TumHisseSenetleri') return SIMULATED_STOCKS.map(({ id }) => rowOf(id));

  const { endeks, hisse, hisseKodu, startdate = '', enddate = '' } = query;
  const id = stockIds().find(
    (known) => !isUsStock(known) && isYatirimCode(known) === (endeks ?? hisse ?? hisseKodu)
  );
  if (call === 'OneEndeks') return id ? [rowOf(id)] : { error: { code: 'EINVAL' } };
  if (call === 'GetSermayeArttirimlari')
    return { d: JSON.stringify(actionsOf(id ?? '').map(capitalRow)) };
  if (!id) return { ok: true, value: [] };
  const value = workingDays(dayFirst(startdate, '-'), dayFirst(enddate, '-')).map((day) => ({
    HGDG_HS_KODU: hisse,
    HGDG_TARIH: dayFirst(day, '-'),
    HG_KAPANIS: askAt(id, closingTime(day)),
  }));
  return { ok: true, errorCode: null, value };
}

const lastSegment = ({ pathname }: URL) => pathname.replace(/.*\//, '');

export const stockHosts = (market: SimulatedMarket): SimulatedHosts => ({
  'www.borsaistanbul.com': () =>
    [
      'BILESEN KODU;BULTEN_ADI;ENDEKS KODU',
      'CONSTITUENT CODE;CONSTITUENT NAME;INDEX CODE',
      ...SIMULATED_STOCKS.map(({ symbol, name }) => `${symbol}.E;${name};XU100`),
    ].join('\r\n'),
  'www.nasdaqtrader.com': () =>
    [
      'Nasdaq Traded|Symbol|Security Name|Listing Exchange|Market Category|ETF|Round Lot Size|Test Issue',
      ...SIMULATED_US_STOCKS.map(
        ({ symbol, name }) => `Y|${symbol}|${name} - Common Stock|Q|Q|N|100|N`
      ),
      'Y|ZZZT|Test Stock|Q|Q|N|100|Y',
      'File Creation Time: 0107202718:00|||||',
    ].join('\r\n'),
  'query1.finance.yahoo.com': ({ url }) =>
    yahooChart(market, lastSegment(url), Object.fromEntries(url.searchParams)),
  'www.isyatirim.com.tr': ({ url, body }) =>
    isYatirim(market, lastSegment(url), {
      ...Object.fromEntries(url.searchParams),
      ...(body as Query),
    }),
});
