import { describe, expect, it } from 'vitest';
import { remove } from '../../record';
import {
  activityOf,
  holdingIdOf,
  placeOf,
  placesIn,
  planHoldingChange,
  planHoldingRemoval,
  positionsOf,
  previewMerge,
  usListingOf,
} from '..';
import { bookOf, buy, entered, entry, move, saved, THY, valued } from './story';

const at = (bank) => ({ ...THY, bank });
const [MIDAS, AKBANK] = [at('Midas'), at('akbank')];
const quotes = { 'stock:THYAO': 300 };
const heldIn = (book) =>
  Object.fromEntries(
    valued(book, quotes).open.map(({ holding, quantity }) => [holding.bank, quantity])
  );

describe('a transfer', () => {
  const bought = bookOf(
    buy('60', '100', { holding: MIDAS, usdTry: '30' }),
    buy('40', '200', { holding: MIDAS, date: '2026-03-01' })
  );
  const book = entered(bought, {
    kind: 'transfer',
    holding: MIDAS,
    quantity: '70',
    toBank: ' AKBANK ',
  });

  it('carries the average cost in each currency and the oldest purchase dates', () => {
    const [moved] = valued(book, quotes).open;
    expect(moved).toMatchObject({
      holding: AKBANK,
      averageCost: { TRY: '140', USD: '4' },
      figures: { TRY: { realised: '0' } },
      position: { lots: [{ date: '2026-01-05' }, { date: '2026-03-01' }] },
    });
  });

  it('is totalled by place and listed once', () => {
    expect(placesIn(valued(book, quotes))).toMatchObject([
      { place: 'akbank', figures: { TRY: { value: '21000' } } },
      { place: 'Midas', figures: { TRY: { value: '9000' } } },
    ]);
    expect(activityOf(positionsOf(book))).toHaveLength(3);
  });

  it('cannot be deleted from under a later sale', () => {
    const sold = entered(book, { kind: 'sell', holding: AKBANK, quantity: '1', price: '300' });
    expect(() => saved(sold, [remove('Transaction', book.Transaction[2].id)])).toThrow('oversell');
  });

  it('is undone when the holding that it went to is deleted', () => {
    expect(heldIn(saved(book, planHoldingRemoval(book, holdingIdOf(AKBANK))))).toEqual({
      Midas: '100',
    });
  });

  it('follows a changed code, in both places', () => {
    const key = { ...MIDAS, instrumentId: 'stock:NEW' };
    const after = saved(book, planHoldingChange(book, book.Holding[0], key));
    expect(valued(after, { 'stock:NEW': 300 }).figures.TRY).toMatchObject({
      value: '30000',
      cost: '14000',
    });
  });
});

describe('a merge', () => {
  const bonus = (holding, factor, rest) =>
    entry('split', { holding, factor, date: '2026-05-01', ...rest });
  const dividend = (holding, total) =>
    entry('dividend', { holding, total, date: '2026-06-01', actionId: 'dividend:2026-06-01' });

  it.each([
    ['only the one merged had a bonus issue', [bonus(MIDAS, '1.5')], '122.5'],
    [
      'that was on the day of both purchases',
      [bonus(MIDAS, '1.5', { date: '2026-01-05' })],
      '122.5',
    ],
    ['only the other had it', [bonus(AKBANK, '1.5')], '165'],
    ['both had it', [bonus(MIDAS, '1.5'), bonus(AKBANK, '1.5')], '172.5'],
    [
      'they dated it differently',
      [
        bonus(MIDAS, '1.5', { actionId: 'split:2026-05-01' }),
        bonus(AKBANK, '1.5', { date: '2026-05-04' }),
      ],
      '172.5',
    ],
    ['units had moved between them', [move('5', MIDAS, AKBANK), bonus(MIDAS, '2')], '125'],
    ['both were paid one dividend', [dividend(MIDAS, '15'), dividend(AKBANK, '100')], '115'],
  ])('changes no total when %s', (_, events, together) => {
    const book = bookOf(
      buy('15', '90', { holding: MIDAS }),
      buy('100', '60', { holding: AKBANK }),
      ...events
    );
    const after = saved(book, planHoldingChange(book, book.Holding[0], AKBANK));
    expect(previewMerge(positionsOf(book), book.Holding[0], AKBANK).together).toBe(together);
    expect(heldIn(after)).toEqual({ akbank: together });
    expect(valued(after, quotes).figures.TRY.toJSON()).toEqual(
      valued(book, quotes).figures.TRY.toJSON()
    );
  });
});

it('takes a typed place for the known one of that name', () => {
  const typed = ['iş bankası', 'MİDAS', 'evdeki  KASA', 'Annemde'];
  expect(typed.map((text) => placeOf(text, [at('Evdeki kasa')]))).toEqual([
    'isbankasi',
    'Midas',
    'Evdeki kasa',
    'Annemde',
  ]);
});

it('re-files a fund that was bought in dollars as the US stock, priced in dollars', () => {
  const holding = { type: 'fund', instrumentId: 'fund:VOO', bank: 'Midas' };
  const book = bookOf(
    buy('2', '500', { holding, currency: 'USD' }),
    buy('1', '1', { holding: THY })
  );
  const [listing, none] = positionsOf(book).map(usListingOf);
  expect([listing, none]).toEqual([
    { type: 'us-stock', instrumentId: 'us:VOO', bank: 'Midas' },
    undefined,
  ]);
  const after = saved(book, planHoldingChange(book, book.Holding[0], listing));
  expect(valued(after, { 'us:VOO': 660 }).open[0].figures).toMatchObject({
    TRY: { value: '52800' },
    USD: { unrealised: '320' },
  });
});
