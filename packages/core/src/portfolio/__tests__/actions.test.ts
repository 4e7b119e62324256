import { expect, it } from 'vitest';
import {
  planActionDismissal,
  planActions,
  positionsOf,
  splitsDistorting,
  unansweredActions,
} from '..';
import {
  bookOf,
  buy,
  entry,
  merged,
  move,
  NOON,
  saved,
  sell,
  submitted,
  THY,
  TODAY,
  valued,
  writesOf,
} from './story';

const BONUS = { kind: 'split', date: '2026-05-07', isExDate: true, factor: 3, divisor: 1 };
const DIVIDEND = { kind: 'dividend', date: '2026-11-26', gross: 3.07, net: 2.6095 };
const RIGHTS = { kind: 'rights', date: '2026-03-10', isExDate: false, ratio: 0.555 };

const purchase = buy('100', '60', { holding: THY });
const held = bookOf(purchase);
const sharesIn = (book) => valued(book, {}).open[0].quantity;

function found(book, actions) {
  const positions = positionsOf(book);
  return positions.flatMap((position) =>
    unansweredActions(position, actions, { positions, today: TODAY })
  );
}

it('splits what was held overnight, however the day’s purchase was entered', () => {
  const onTheDay = { holding: THY, date: BONUS.date };
  const book = bookOf(
    purchase,
    buy('50', '30', onTheDay),
    entry('split', { ...onTheDay, factor: '2' })
  );
  expect(sharesIn(book)).toBe('250');
});

it('proposes a bonus issue, and a later dividend on the shares that it gave', () => {
  const proposals = found(held, [BONUS, DIVIDEND]);
  expect(proposals).toMatchObject([
    { heldBefore: '100', heldAfter: '300', certain: true },
    { heldBefore: '300', terms: { total: '782.85' }, certain: true },
  ]);
  const book = saved(held, planActions(held, proposals, NOON));
  expect(valued(book, { 'stock:THYAO': 20 }).figures.TRY).toMatchObject({
    unrealised: '0',
    realised: '782.85',
  });
  expect(found(book, [BONUS, DIVIDEND])).toEqual([]);
});

it.each([
  ['bought on its day', [buy('1', '1', { holding: THY, date: BONUS.date })]],
  ['sold the day before', [purchase, sell('100', '60', { holding: THY, date: '2026-05-06' })]],
  [
    'typed a month late',
    [purchase, entry('split', { holding: THY, factor: '3', date: '2026-06-09' })],
  ],
  ['entered as a gift', [purchase, buy('200', '0', { holding: THY, date: '2026-05-11' })]],
])('does not propose a bonus issue for shares %s', (_, trades) => {
  expect(found(bookOf(...trades), [BONUS])).toEqual([]);
});

it('waits for an announced day, and asks each place about its own shares', () => {
  expect(found(held, [{ ...BONUS, date: '2027-02-01' }])).toEqual([]);
  const book = bookOf(purchase, move('30', THY, { ...THY, bank: 'Midas' }));
  expect(found(book, [BONUS]).map(({ heldAfter }) => heldAfter)).toEqual(['210', '90']);
});

it('doubts every place that the shares went on to after an unanswered bonus issue', () => {
  const [first, second, earlier] = ['First', 'Second', 'Earlier'].map((bank) => ({ ...THY, bank }));
  const book = bookOf(
    buy('100', '60', { holding: earlier }),
    move('100', earlier, THY),
    move('100', THY, first, { date: BONUS.date }),
    move('40', first, second, { date: '2026-07-01' })
  );
  const doubted = (actions) =>
    positionsOf(book)
      .filter((position) => splitsDistorting([position], found(book, actions)).length > 0)
      .map(({ holding }) => holding.bank ?? '');
  expect(doubted([BONUS]).sort()).toEqual(['', 'First', 'Second']);
  expect(doubted([DIVIDEND])).toEqual([]);
});

it('counts it once when devices record it under different dates, or one types it', () => {
  const recorded = (action) => planActions(held, found(held, [action]), NOON);
  const form = { kind: 'bonus', holding: THY, bonusPercent: '200', date: '2026-05-12' };
  const first = saved(held, recorded(BONUS));
  for (const other of [
    recorded(BONUS),
    recorded({ ...BONUS, date: '2026-05-20' }),
    writesOf(held, form),
  ])
    expect(sharesIn(merged(first, other))).toBe('300');
  expect(submitted(first, form).data.outcome).toMatchObject({
    heldAfter: '300',
    replaces: BONUS.date,
  });
});

it('remembers a skipped one, even when the server moves its date', () => {
  const book = saved(held, planActionDismissal(found(held, [BONUS])));
  expect(found(book, [{ ...BONUS, date: '2026-04-28' }, DIVIDEND])).toMatchObject([
    { terms: { total: '260.95' } },
  ]);
});

it('only offers rights, and a dividend whose tax is unknown', () => {
  expect(found(held, [RIGHTS, { ...DIVIDEND, net: undefined }])).toMatchObject([
    { certain: false, terms: { side: 'buy', quantity: '55' } },
    { certain: false, terms: { total: '307' } },
  ]);
  const used = bookOf(purchase, buy('40', '1', { holding: THY, date: '2026-03-20' }));
  expect(found(used, [RIGHTS])).toEqual([]);
});

it('does not take last month’s dividend for this month’s', () => {
  const book = bookOf(
    purchase,
    entry('dividend', { holding: THY, total: '260', date: '2026-11-30' })
  );
  const next = { ...DIVIDEND, date: '2026-12-26' };
  expect(found(book, [DIVIDEND, next])).toMatchObject([{ action: next }]);
});
