// What can be held under each type.
import type { Instrument } from '../api';
import { holdingKeyOf, instrumentOf } from '../market/instrument';
import { foldText } from '../text';
import { HOLDING_TYPES, type HoldingType } from './records';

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

/** The preferred type when it can hold the instrument, else the instrument's usual one. */
export const holdingTypeFor = (instrumentId: string, preferred?: string) =>
  holdingTypesOf(instrumentId).find((type) => type === preferred) ??
  holdingKeyOf(instrumentId).type;

/** A typed stock or fund code as the exchange writes it, when it can be one. */
export function securityCodeOf(text: string) {
  const code = foldText(text.trim()).toUpperCase();
  return /^[A-Z0-9][A-Z0-9.]{1,11}$/.test(code) ? code : undefined;
}
