// Which holding an instrument goes into.
import { bankOf, instrumentOf, metalOf } from '../market';
import { repeatableId } from '../record';
import { foldText } from '../text';
import { HOLDING_RULES } from './holding-kinds';
import { HOLDING_TYPES } from './names';
import type { HoldingKey } from './records';

export const holdingIdOf = ({ type, instrumentId, bank, serial }: HoldingKey) =>
  repeatableId('Holding', type, instrumentId, bank ?? '', ...(serial ? [serial] : []));

/** The types whose units are the instrument itself, so that one can become another. */
export function holdingTypesOf(instrumentId: string) {
  const instrument = instrumentOf(instrumentId);
  return HOLDING_TYPES.filter(
    (type) => !HOLDING_RULES[type].separate && HOLDING_RULES[type].holds(instrument)
  );
}

/** The holding that buying an instrument makes. A bank's metal is an account at that bank. */
export function holdingKeyOf(id: string): HoldingKey {
  const bank = bankOf(id);
  const metal = metalOf(id);
  if (bank) return { type: `${metal}-digital`, instrumentId: `gram-${metal}`, bank };
  const [type = 'stock'] = holdingTypesOf(id);
  return { type, instrumentId: id };
}

/** The preferred type when it can hold the instrument, else the instrument's usual one. */
export const holdingTypeFor = (instrumentId: string, preferred?: string) =>
  HOLDING_TYPES.find(
    (type) => type === preferred && HOLDING_RULES[type].holds(instrumentOf(instrumentId))
  ) ?? holdingKeyOf(instrumentId).type;

/** A typed stock or fund code as the exchange writes it, when it can be one. */
export function securityCodeOf(text: string) {
  const code = foldText(text.trim()).toUpperCase();
  return /^[A-Z0-9][A-Z0-9.]{1,11}$/.test(code) ? code : undefined;
}
