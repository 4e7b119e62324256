import { MINUTE_MS } from '@kesedar/core/calendar';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { turkishNumber, type SourceRequest } from '../../outbound';
import { CURRENCY_CODES } from '../instruments';
import { withoutFloatNoise } from '../price';
import type { QuoteSource } from '../quotes/track';
import { istanbulTime, lastWeekdayTime } from '../time';
import { readingsBy, type Codes } from './reading';

/** Truncgil has one price for a coin of any date. */
const METAL_CODES = {
  'gram-gold': { v4: 'GRA', v3: 'gram-altin' },
  'gram-silver': { v4: 'GUMUS', v3: 'gumus' },
  'quarter-gold': { v4: 'CEYREKALTIN', v3: 'ceyrek-altin' },
  'quarter-gold-old': { v4: 'CEYREKALTIN', v3: 'ceyrek-altin' },
  'half-gold': { v4: 'YARIMALTIN', v3: 'yarim-altin' },
  'half-gold-old': { v4: 'YARIMALTIN', v3: 'yarim-altin' },
  'full-gold': { v4: 'TAMALTIN', v3: 'tam-altin' },
  'full-gold-old': { v4: 'TAMALTIN', v3: 'tam-altin' },
  'ata-gold': { v4: 'ATAALTIN', v3: 'ata-altin' },
  'resat-gold': { v4: 'RESATALTIN', v3: 'resat-altin' },
  'gremse-gold': { v4: 'GREMSEALTIN', v3: 'gremse-altin' },
  'bracelet-22k': { v4: 'YIA', v3: '22-ayar-bilezik' },
  'gold-18k': { v4: '18AYARALTIN', v3: '18-ayar-altin' },
  'gold-14k': { v4: '14AYARALTIN', v3: '14-ayar-altin' },
};

const codesOf = (version: 'v3' | 'v4'): Codes => ({
  ...CURRENCY_CODES,
  ...mapValues(METAL_CODES, (codes) => codes[version]),
});

/** The ounce is 0 in v4. */
export const TRUNCGIL_CODES = { v4: codesOf('v4'), v3: { ...codesOf('v3'), 'ounce-gold': 'ons' } };

const rowOf = (value: z.ZodType<number>) =>
  z.object({ Buying: value, Selling: value, Change: value.catch(NaN) });
const ROW_SCHEMAS = { v4: rowOf(z.number()), v3: rowOf(z.string().transform(turkishNumber)) };

/** The change has two decimals, so the close that follows from it has no more digits than this. */
const CLOSE_DIGITS = 6;

async function read(request: SourceRequest, version: 'v3' | 'v4') {
  // Asking for gzip can drop the connection.
  const text = await request(`https://finans.truncgil.com/${version}/today.json`, {
    headers: { accept: 'application/json', 'accept-encoding': 'identity' },
  });
  // The body often arrives cut short, so each whole entry is read by itself.
  const entries = new Map(
    [...text.matchAll(/"([\w-]{1,40})"\s*:\s*(\{[^{}]*\})/g)].map(([, code, row]) => [code, row])
  );
  const stamp = /"Update_Date"\s*:\s*"([^"]*)"/.exec(text)?.[1] ?? '';
  const asOf = lastWeekdayTime(istanbulTime(stamp));

  return readingsBy(TRUNCGIL_CODES[version], (code) => {
    const row = ROW_SCHEMAS[version].safeParse(JSON.parse(entries.get(code) ?? 'null')).data;
    if (!row) return undefined;
    const { Buying: bid, Selling: ask, Change: change } = row;
    // Here the yen, and its change, are a hundredth of the truth.
    if (version === 'v4' && code === 'JPY') return { bid: bid * 100, ask: ask * 100, asOf };
    const close = withoutFloatNoise(ask / (1 + change / 100), CLOSE_DIGITS);
    return { bid, ask, prevClose: change === 0 ? ask : close, asOf };
  });
}

const truncgil = (version: 'v3' | 'v4', primaryFor?: string[]): QuoteSource => ({
  name: `truncgil/${version}`,
  everyMs: MINUTE_MS,
  expects: Object.keys(TRUNCGIL_CODES[version]),
  primaryFor,
  read: (request) => read(request, version),
});

export const truncgilV4 = truncgil('v4');
export const truncgilV3 = truncgil('v3', ['ounce-gold', 'jpy']);
