import { istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { CURRENCY_CODES, marketOf } from '@kesedar/server/market/instruments';
import { ALTINKAYNAK_CODES } from '@kesedar/server/market/sources/altinkaynak';
import { CANLIDOVIZ_BANK_CODES, CANLIDOVIZ_CODES } from '@kesedar/server/market/sources/canlidoviz';
import { TRUNCGIL_CODES } from '@kesedar/server/market/sources/truncgil';
import { closingTime, dayFirst, isoTime } from '@kesedar/server/market/time';
import { findKey, round } from 'es-toolkit';
import type { SimulatedHosts } from '../gateway';
import type { SimulatedMarket } from './model';
import {
  htmlPage,
  htmlTable,
  istanbulClock,
  percentChange,
  seconds,
  ticks,
  turkish,
  workingDays,
} from './wire';

const written = (id: string, price: number) => turkish(price, marketOf(id) === 'currency' ? 4 : 2);

function truncgil({ quote, now }: SimulatedMarket, version: 'v3' | 'v4') {
  function rowOf(id: string) {
    const { bid, ask, close } = quote(id);
    const change = percentChange({ ask, close });
    const Type = marketOf(id) === 'currency' ? 'Currency' : 'Gold';
    if (version === 'v4') {
      const scale = id === 'jpy' ? 100 : 1;
      return { Buying: bid / scale, Type, Selling: ask / scale, Change: round(change / scale, 2) };
    }
    const text = (price: number) => `${id === 'ounce-gold' ? '$' : ''}${written(id, price)}`;
    return { Buying: text(bid), Type, Selling: text(ask), Change: `%${turkish(change)}` };
  }
  const rows = Object.entries(TRUNCGIL_CODES[version])
    .filter(([id]) => !id.endsWith('-old'))
    .map(([id, code]) => [code, rowOf(id)]);
  return {
    Update_Date: `${istanbulDay(now())} ${istanbulClock(now())}`,
    ...Object.fromEntries(rows),
    ...(version === 'v4' && { ONS: { Buying: 0, Type: 'Gold', Selling: 0, Change: 0 } }),
  };
}

const BAR_GRAMS = { GA: 1, GA2: 2.5, GA5: 5, GA10: 10, GA20: 20, GA50: 50, GA100: 100 };
const SOLD_AT_RETAIL = ['GA', 'C', 'Y', 'T'];

function altinkaynak({ quote, now }: SimulatedMarket, list: string) {
  const isGold = list === 'Gold';
  const listed = Object.entries(isGold ? ALTINKAYNAK_CODES : CURRENCY_CODES).map(([id, code]) => ({
    code,
    ...quote(id),
  }));
  const gram = quote('gram-gold');
  const bars = Object.entries(isGold ? BAR_GRAMS : {}).map(([code, grams]) => ({
    code,
    bid: gram.bid * grams * 0.994,
    ask: gram.ask * grams * 1.018,
  }));
  const retail = [...bars, ...listed]
    .filter(({ code }) => SOLD_AT_RETAIL.includes(code))
    .map(({ code, bid, ask }) => ({ code: `P${code}`, bid, ask: ask * 1.012 }));

  return [...bars, ...listed, ...retail].map(({ code, bid, ask }) => {
    const goldDecimals = code === 'XAUUSD' ? 2 : 0;
    return {
      Alis: turkish(bid, isGold ? goldDecimals : 4),
      Satis: turkish(ask, isGold ? goldDecimals : 4),
      Kod: code,
      Aciklama: code,
      GuncellenmeZamani: `${dayFirst(istanbulDay(now()), '.')} ${istanbulClock(now())}`,
      IsMobile: true,
    };
  });
}

function canlidovizPage({ quote, now }: SimulatedMarket) {
  const rows = Object.entries(CANLIDOVIZ_CODES)
    .filter(([id]) => marketOf(id) !== 'currency')
    .map(([id, code]) => {
      const { bid, ask, close } = quote(id);
      const span = (field: string, text: string, more = '') =>
        `<span cid="${code}" dt="${field}"${more}>${text}</span>`;
      return [
        span('bA', turkish(bid)),
        span('amount', turkish(ask)),
        span('change', `%${turkish(percentChange({ ask, close }))}`, ` cp="${turkish(close)}"`),
        span('lastUpdate', istanbulClock(now())),
      ];
    });
  return htmlPage(htmlTable(['ALIŞ', 'SATIŞ', 'DEĞİŞİM', 'GÜNCEL'], rows));
}

function canlidovizHistory({ askAt, quote, now }: SimulatedMarket, query: URLSearchParams) {
  const id = findKey(
    { ...CANLIDOVIZ_CODES, ...CANLIDOVIZ_BANK_CODES },
    (code) => code === query.get('itemDataId')
  );
  if (typeof id !== 'string') return { data: null, message: 'Unknown item' };
  const from = Date.parse(`${query.get('startDate')}Z`);
  const to = Math.min(Date.parse(`${query.get('endDate')}Z`), now());
  const shownAt = (at: number) => (marketOf(id) === 'bank' ? quote(id, at).ask : askAt(id, at));
  const bar = (at: number) =>
    Array(4)
      .fill(round(shownAt(at) * (id === 'jpy' ? 100 : 1), 4))
      .join('|');
  return Object.fromEntries(
    query.get('period') === 'DAILY'
      ? workingDays(istanbulDay(from), istanbulDay(to))
          .filter((day) => day < istanbulDay(now()))
          .map((day) => [seconds(Date.parse(day)), bar(closingTime(day))])
      : ticks(from, to, 5 * MINUTE_MS).map((at) => [seconds(at), bar(at)])
  );
}

function goldApi({ quote, now }: SimulatedMarket, symbol: string) {
  const price = quote(symbol === 'XAU' ? 'ounce-gold' : 'ounce-silver').ask;
  return { currency: 'USD', price: Math.fround(price), symbol, updatedAt: isoTime(now()) };
}

export const metalHosts = (market: SimulatedMarket): SimulatedHosts => ({
  'finans.truncgil.com': ({ url }) =>
    truncgil(market, url.pathname.startsWith('/v4') ? 'v4' : 'v3'),
  'static.altinkaynak.com': ({ url }) =>
    url.pathname.startsWith('/public/')
      ? altinkaynak(market, url.pathname.replace('/public/', ''))
      : undefined,
  'canlidoviz.com': () => canlidovizPage(market),
  'a.canlidoviz.com': ({ url }) => canlidovizHistory(market, url.searchParams),
  'api.gold-api.com': ({ url }) => goldApi(market, url.pathname.replace('/price/', '')),
});
