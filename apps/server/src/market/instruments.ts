import type { Instrument } from '@kesedar/core/api';
import { BANK_NAMES, bankInstrumentId, BUILT_IN_INSTRUMENTS } from '@kesedar/core/market';

export type MarketName = Instrument['kind'] | 'bank' | 'us';

const BUILT_IN_KINDS = new Map(BUILT_IN_INSTRUMENTS.map(({ id, kind }) => [id, kind]));

export const idsOfKind = (wanted: Instrument['kind']) =>
  BUILT_IN_INSTRUMENTS.filter(({ kind }) => kind === wanted).map(({ id }) => id);

const METALS = ['gold', 'silver'] as const;

/** What /quotes always carries: everything but stocks and funds. */
export const ALWAYS_QUOTED_IDS = [
  ...BUILT_IN_KINDS.keys(),
  ...METALS.flatMap((metal) => [...BANK_NAMES.keys()].map((bank) => bankInstrumentId(bank, metal))),
];

/** Only for an id that is known to exist. */
export const marketOf = (id: string) => BUILT_IN_KINDS.get(id) ?? (id.split(':')[0] as MarketName);

export const symbolOf = (id: string) => id.slice(id.indexOf(':') + 1).toUpperCase();

export const isListedId = (id: string) => /^(stock|fund|us):[A-Z0-9][A-Z0-9.]{0,8}$/.test(id);

/** A bank's or a dealer's own price, which is wider outside dealing hours. */
export const isDealt = (id: string) => ['bank', 'bazaar'].includes(marketOf(id));

/** The gram of metal that a coin or a bank's account is made of. */
export const gramOf = (id: string) => (id.endsWith('silver') ? 'gram-silver' : 'gram-gold');

export const CURRENCY_CODES = Object.fromEntries(
  idsOfKind('currency').map((id) => [id, symbolOf(id)])
);
