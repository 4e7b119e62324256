// Where a holding is kept. A bank is stored as its slug, and any other place as its name.
import { uniq } from 'es-toolkit';
import { BANK_NAMES, instrumentOf } from '../market';
import { foldText } from '../text';
import type { HoldingKey } from './records';

export const BROKERS = [
  'Midas',
  'A1 Capital',
  'Ak Yatırım',
  'Deniz Yatırım',
  'Garanti BBVA Yatırım',
  'Gedik Yatırım',
  'Halk Yatırım',
  'İnfo Yatırım',
  'İş Yatırım',
  'Osmanlı Yatırım',
  'Oyak Yatırım',
  'QNB Invest',
  'Tacirler Yatırım',
  'Vakıf Yatırım',
  'Yapı Kredi Yatırım',
  'Ziraat Yatırım',
];

export const placeName = (place: string) => BANK_NAMES.get(place) ?? place;

/** The places in use come first. Brokers come before banks for a stock, and else after them. */
export function knownPlaces(holdings: readonly HoldingKey[], instrumentId?: string) {
  const inUse = holdings.flatMap(({ bank }) => bank || []);
  const likeliest = instrumentId && instrumentOf(instrumentId).kind === 'stock' ? BROKERS : [];
  return uniq([...inUse, ...likeliest, ...BANK_NAMES.keys(), ...BROKERS]);
}

/** Typed text is the known place of that name, whatever its case, or else a new place. */
export function placeOf(text: string, holdings: readonly HoldingKey[] = []) {
  if (text === '' || holdings.some(({ bank }) => bank === text)) return text;
  const name = text.trim().replace(/\s+/g, ' ');
  const isNamed = (place: string) => foldText(placeName(place)) === foldText(name);
  return knownPlaces(holdings).find(isNamed) ?? name;
}
