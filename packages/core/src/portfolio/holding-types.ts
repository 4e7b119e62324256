// What can be held under each type.
import type { Instrument } from '../api';
import { bankOf, instrumentOf, metalOf } from '../market';
import { foldText } from '../text';
import { HOLDING_TYPES, type HoldingKey, type HoldingType } from './records';

const HOLDS: Record<HoldingType, (instrument: Instrument) => boolean> = {
  'gold-physical': ({ id, kind }) => kind === 'bazaar' || id === 'gram-gold' || id === 'ounce-gold',
  'gold-digital': ({ id }) => id === 'gram-gold',
  'silver-physical': ({ id }) => id === 'gram-silver' || id === 'ounce-silver',
  'silver-digital': ({ id }) => id === 'gram-silver',
  stock: ({ kind }) => kind === 'stock',
  fund: ({ kind }) => kind === 'fund',
  cash: ({ kind }) => kind === 'currency',
};

export const holdingTypesOf = (instrumentId: string) =>
  HOLDING_TYPES.filter((type) => HOLDS[type](instrumentOf(instrumentId)));

/** The holding that buying an instrument makes. A bank's metal is an account at that bank. */
export function holdingKeyOf(id: string): HoldingKey {
  const bank = bankOf(id);
  const metal = metalOf(id);
  if (bank) return { type: `${metal}-digital`, instrumentId: `gram-${metal}`, bank };
  const { kind } = instrumentOf(id);
  if (kind === 'metal' || kind === 'bazaar') return { type: `${metal}-physical`, instrumentId: id };
  return { type: kind === 'currency' ? 'cash' : kind, instrumentId: id };
}

/** The preferred type when it can hold the instrument, else the instrument's usual one. */
export const holdingTypeFor = (instrumentId: string, preferred?: string) =>
  holdingTypesOf(instrumentId).find((type) => type === preferred) ??
  holdingKeyOf(instrumentId).type;

/** A typed stock or fund code as the exchange writes it, when it can be one. */
export function securityCodeOf(text: string) {
  const code = foldText(text.trim()).toUpperCase();
  return /^[A-Z0-9][A-Z0-9.]{1,11}$/.test(code) ? code : undefined;
}
