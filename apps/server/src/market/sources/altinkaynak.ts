import { MINUTE_MS } from '@kesedar/core/calendar';
import { z } from 'zod';
import { turkishNumber, type SourceRequest } from '../../outbound';
import { CURRENCY_CODES, idsOfKind } from '../instruments';
import type { QuoteSource } from '../quotes/track';
import { istanbulTime } from '../time';
import { readingsBy, type Codes } from './reading';

export const ALTINKAYNAK_CODES: Codes = {
  'quarter-gold': 'C',
  'half-gold': 'Y',
  'full-gold': 'T',
  'quarter-gold-old': 'EC',
  'half-gold-old': 'EY',
  'full-gold-old': 'ET',
  'ata-gold': 'A_T',
  'resat-gold': 'R',
  'gremse-gold': 'G',
  'bracelet-22k': 'PB',
  'gold-18k': '18',
  'gold-14k': '14',
  'ounce-gold': 'XAUUSD',
};

type List = 'Gold' | 'Currency';

const cell = z.string().catch('');
const listSchema = z.array(
  z.object({ Kod: cell, Alis: cell, Satis: cell, GuncellenmeZamani: cell })
);

export async function readAltinkaynakList(request: SourceRequest, list: List) {
  const text = await request(`https://static.altinkaynak.com/public/${list}`);
  return listSchema.parse(JSON.parse(text)).map((row) => ({
    code: row.Kod,
    bid: turkishNumber(row.Alis),
    ask: turkishNumber(row.Satis),
    asOf: istanbulTime(row.GuncellenmeZamani),
  }));
}

const reader = (list: List, codes: Codes) => async (request: SourceRequest) => {
  const rows = await readAltinkaynakList(request, list);
  return readingsBy(codes, (code) => rows.find((row) => row.code === code));
};

export const altinkaynakGold: QuoteSource = {
  name: 'altinkaynak/gold',
  everyMs: MINUTE_MS,
  expects: Object.keys(ALTINKAYNAK_CODES),
  primaryFor: idsOfKind('bazaar'),
  read: reader('Gold', ALTINKAYNAK_CODES),
};

export const altinkaynakCurrencies: QuoteSource = {
  name: 'altinkaynak/currencies',
  everyMs: MINUTE_MS,
  expects: ['usd', 'eur', 'gbp', 'chf'],
  read: reader('Currency', CURRENCY_CODES),
};
