import { expect, it } from 'vitest';
import { knownPlaces } from '..';
import { GOLD } from './story';

it.each([
  ['stock:THYAO', 'Midas'],
  ['us:VOO', 'Midas'],
  ['gram-gold', 'akbank'],
])('offers %s the places in use, and then %s', (instrumentId, next) => {
  const places = knownPlaces([{ ...GOLD, bank: 'The safe' }], instrumentId);
  expect(places.slice(0, 2)).toEqual(['The safe', next]);
});
