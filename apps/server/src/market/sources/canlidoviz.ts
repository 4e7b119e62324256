import { DAY_MS, istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { z } from 'zod';
import { englishNumber, turkishNumber, type SourceRequest } from '../../outbound';
import type { HistoryQuery, HistorySource } from '../history/published';
import { withoutFloatNoise } from '../price';
import type { QuoteSource } from '../quotes/track';
import { closingTime, isoTime, istanbulTime, lastWeekdayTime } from '../time';
import { loadTables, readingsBy, type Codes } from './reading';

// prettier-ignore
export const CANLIDOVIZ_CODES: Codes = {
  usd: '1', eur: '50', gbp: '100', chf: '51', cad: '56', aud: '102', jpy: '57', dkk: '54',
  sek: '60', nok: '99', sar: '61', aed: '53', kwd: '104', qar: '5', rub: '97', cny: '107',
  azn: '75', 'gram-gold': '32', 'gram-silver': '20', 'ounce-gold': '12', 'ounce-silver': '267',
  'quarter-gold': '11', 'half-gold': '47', 'full-gold': '14', 'ata-gold': '58',
  'resat-gold': '43', 'bracelet-22k': '18', 'gold-18k': '55', 'gold-14k': '16',
};

// prettier-ignore
export const CANLIDOVIZ_BANK_CODES: Codes = {
  'bank:akbank:gold': '823', 'bank:akbank:silver': '1359',
  'bank:denizbank:gold': '1038', 'bank:denizbank:silver': '1378',
  'bank:garanti-bbva:gold': '806', 'bank:garanti-bbva:silver': '1415',
  'bank:kuveyt-turk:gold': '826', 'bank:kuveyt-turk:silver': '827',
  'bank:vakifbank:gold': '1037', 'bank:vakifbank:silver': '1474',
  'bank:ziraat-bankasi:gold': '1039', 'bank:ziraat-bankasi:silver': '1283',
  'bank:enpara:gold': '1041', 'bank:isbankasi:gold': '1040', 'bank:yapikredi:gold': '821',
};

const SITE = 'https://canlidoviz.com';
const headers = { 'accept-language': 'tr-TR', origin: SITE, referer: `${SITE}/` };
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

/** The page gives a time of day alone: this is when that time last came round. */
function latestAt(time: string, now: number) {
  const today = istanbulTime(`${istanbulDay(now)} ${time}`);
  return lastWeekdayTime(today > now + CLOCK_SLACK_MS ? today - DAY_MS : today);
}

export const canlidovizPage: QuoteSource = {
  name: 'canlidoviz/page',
  everyMs: 2 * MINUTE_MS,
  expects: ['gram-gold', 'gram-silver', 'quarter-gold'],
  async read(request, now) {
    const page = loadTables(await request(`${SITE}/altin-fiyatlari`, { headers }));
    const spans = page('span[cid][dt]');
    return readingsBy(CANLIDOVIZ_CODES, (code) => {
      const field = (name: string) => spans.filter(`[cid="${code}"][dt="${name}"]`).first();
      const time = field('lastUpdate').text().trim();
      return {
        bid: turkishNumber(field('bA').text()),
        ask: turkishNumber(field('amount').text()),
        prevClose: turkishNumber(field('change').attr('cp')),
        asOf: time ? latestAt(time, now) : undefined,
      };
    });
  },
};

const barsSchema = z.record(z.string().regex(/^\d{1,11}$/), z.string());

async function readBars(request: SourceRequest, { id, grain, from, to }: HistoryQuery) {
  const code = CANLIDOVIZ_CODES[id] ?? CANLIDOVIZ_BANK_CODES[id];
  const [start, end] = [from, to].map((at) => isoTime(at).slice(0, 19));
  const period = grain === 'daily' ? 'DAILY' : 'OHLC';
  const text = await request(
    `https://a.canlidoviz.com/items/history?period=${period}&itemDataId=${code}&startDate=${start}&endDate=${end}`,
    { headers, spacingMs: 200 }
  );
  const units = id === 'jpy' ? 100 : 1;
  return Object.entries(barsSchema.parse(JSON.parse(text))).map(([seconds, bar]) => {
    const at = Number(seconds) * 1000;
    return {
      at: grain === 'daily' ? closingTime(istanbulDay(at)) : at,
      price: withoutFloatNoise(englishNumber(bar.split('|')[3]) / units),
    };
  });
}

export const canlidovizHistory: HistorySource = {
  name: 'canlidoviz/history',
  probeId: 'gram-gold',
  covers: (id) => id in CANLIDOVIZ_CODES,
  read: readBars,
};

/** Not its daily bars, which close at midnight on the bank's widened price. */
export const canlidovizBankHistory: HistorySource = {
  name: 'canlidoviz/history/banks',
  probeId: 'bank:akbank:gold',
  covers: (id, grain) => id in CANLIDOVIZ_BANK_CODES && grain === 'intraday',
  read: readBars,
};
