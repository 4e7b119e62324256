// What an id alone says about an instrument, with or without the server's catalogue.
import type { Instrument } from '../api';
import { BANK_NAMES, type Metal } from './banks';
import { BUILT_IN_INSTRUMENTS, type BuiltInInstrument } from './catalogue';

export const LIRA: BuiltInInstrument = {
  id: 'try',
  kind: 'currency',
  symbol: 'TRY',
  name: 'Türk lirası',
  englishName: 'Turkish lira',
  currency: 'TRY',
};

const BUILT_INS = new Map([LIRA, ...BUILT_IN_INSTRUMENTS].map((entry) => [entry.id, entry]));

/** A stock or a fund: it has a single price, which the server sends only when asked. */
export const isSecurity = (id: string) => /^(stock|fund|us):/.test(id);

/** A US stock or ETF has a prefix of its own, since VOO could be a Turkish fund's code too. */
export const usStockId = (ticker: string) => `us:${ticker}`;

export const isUsStock = (id: string) => id.startsWith('us:');

/** In Istanbul or in the US. */
export const isStock = (id: string) => /^(stock|us):/.test(id);

export const metalOf = (id: string): Metal => (id.endsWith('silver') ? 'silver' : 'gold');

export const bankOf = (id: string) => /^bank:(.+):(?:gold|silver)$/.exec(id)?.[1];

/** Whether the server could ever have a quote with this id. */
export const isQuotable = (id: string) =>
  isSecurity(id) || bankOf(id) !== undefined || (id !== LIRA.id && BUILT_INS.has(id));

export function instrumentOf(id: string): Instrument & { englishName?: string } {
  const bank = bankOf(id);
  if (bank) return { ...instrumentOf(`gram-${metalOf(id)}`), id, ...bankNames(bank) };
  const code = id.slice(id.indexOf(':') + 1);
  const kind = id.startsWith('fund:') ? 'fund' : 'stock';
  const currency = isUsStock(id) ? 'USD' : 'TRY';
  return BUILT_INS.get(id) ?? { id, kind, symbol: code, name: code, currency };
}

function bankNames(bank: string) {
  const name = BANK_NAMES.get(bank) ?? bank;
  return { name, englishName: name };
}

const UNITS = {
  currency: 'money',
  metal: 'gram',
  bazaar: 'piece',
  stock: 'share',
  fund: 'unit',
} as const;

/** What a price is the price of. Jewellery of a stated carat goes by the gram. */
export function unitOf(id: string) {
  if (id.startsWith('ounce-')) return 'ounce';
  return /-\d\dk$/.test(id) ? 'gram' : UNITS[instrumentOf(id).kind];
}
