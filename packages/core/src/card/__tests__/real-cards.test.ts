import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bookAfter, EMPTY_BOOK } from '../../book';
import { debtOverview } from '../../debt';
import { applyProposals } from '../../form';
import { cardWrites } from '../../../../../dev/card-records';
import {
  balanceIn,
  cardLedgers,
  cardTotals,
  cardPaymentValues,
  deleteCard,
  deleteCardPayment,
  deleteSpend,
  instalmentOutlook,
  newCardProposals,
  newCardValues,
  partsOf,
  principalOf,
  saveCardPayment,
  undatedSince,
} from '..';
import { cardHolder } from './holder';
import { aPayment, aSpend, aStatement, ledgerOn } from './support';

const NO_QUOTES = new Map();

describe('month-end cuts', () => {
  test.each([
    [29, ['2027-01-29', '2027-02-28', '2027-03-29', '2027-04-29']],
    [30, ['2027-01-30', '2027-02-28', '2027-03-30', '2027-04-30']],
    [31, ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  ])('on day %i', (monthEnd, cuts) => {
    const records = { card: { cutDay: 28, monthEnd }, spends: [aSpend('2027-01-29', 400, 4)] };
    expect(ledgerOn('2027-01-28', records).comingStatements.map(({ cutDate }) => cutDate)).toEqual(
      cuts
    );
  });

  test.each([
    ['2026-12-31', '2027-01-11', { cutDay: '28', monthEnd: '31', dueOffsetDays: '10' }],
    ['2026-12-23', '2027-01-04', { cutDay: '23', monthEnd: '', dueOffsetDays: '10' }],
    ['2026-12-15', '2026-12-30', { cutDay: '15', dueOffsetDays: '15' }],
  ])('a statement cut %s and due %s gives the cycle', (cutDate, dueDate, cycle) => {
    const typed = { ...newCardValues(), cutDate, dueDate };
    const { values } = applyProposals(typed, newCardProposals([]), { follows: { dueDate: false } });
    expect(values).toMatchObject(cycle);
  });

  test.each([
    ['2026-11-30', '2026-12-30', '30'],
    ['2026-11-30', '2026-12-31', '31'],
    ['2026-02-28', '2026-03-28', ''],
    ['2026-02-28', '2026-03-30', '30'],
  ])('a cut on %s needs the next, %s, to give the cut day', (cutDate, nextCutDate, monthEnd) => {
    expect(() => cardHolder('2026-12-05').addCard({ cutDay: '28', cutDate })).toThrow(
      'nextCutDate'
    );
    const typed = { ...newCardValues(), cutDate, nextCutDate };
    const { values } = applyProposals(typed, newCardProposals([]), { follows: {} });
    expect(values).toMatchObject({ cutDay: '28', monthEnd });
  });
});

test('a copied plan has a first month and no day, until it is given one', () => {
  const holder = cardHolder('2027-01-20');
  holder.addCard({ debt: '500', plans: [{ amount: '500', part: '4', parts: '9' }] });
  const since = () => undatedSince(holder.ledger().spends[0], holder.ledger().calendar);
  expect(since()).toBe('2026-10');
  holder.edit(holder.ledger().spends[0].id, { date: '2026-10-02' });
  expect(since()).toBeUndefined();
});

test.each([
  [399, { left: 600_00, freeOn: '2027-04-25' }],
  [400, { left: 400_00, freeOn: '2027-04-25' }],
  [600, { left: 0, plans: [], freeOn: undefined }],
])('with %i paid ahead, only the plans it does not cover are listed', (paid, outlook) => {
  const spends = [aSpend('2027-01-05', 200, 2), aSpend('2027-01-05', 400, 4)];
  const ledger = ledgerOn('2027-01-07', { spends, payments: [aPayment('2027-01-06', paid)] });
  expect(instalmentOutlook([ledger])).toMatchObject(outlook);
});

test('cards on one limit have one available figure, through edits and deletion', () => {
  const holder = cardHolder('2027-01-20');
  const available = (...ids) => ids.map((id) => holder.ledger(id).available / 100);
  holder.addCard({ limit: '150000', debt: '60000' });
  holder.addCard({ limit: '150000', debt: '43290', sharesLimitWith: 'card' }, 'second');
  holder.addCard({ limit: '150000', sharesLimitWith: 'card' }, 'third');
  expect(available('card', 'second', 'third')).toEqual([46_710, 46_710, 46_710]);
  holder.editCard({ limit: '160000' }, 'second');
  expect(available('card', 'second', 'third')).toEqual([56_710, 56_710, 56_710]);
  holder.commit(deleteCard(holder.ledger()));
  expect(available('second', 'third')).toEqual([116_710, 116_710]);
});

describe('plans that bear interest', () => {
  const RESTRUCTURED = { kind: 'restructuring', amount: '80000', instalments: '48' };

  test.each([{ monthlyRate: '3.11' }, { pricing: 'part', part: '3801.62' }])(
    '80,000 with part 9 of 48 to come, given %o, is owed at its principal',
    (pricing) => {
      const holder = cardHolder('2027-01-28');
      holder.addCard({ limit: '60000', debt: '0' });
      const id = holder.spend({ ...RESTRUCTURED, ...pricing, lastPart: '8' });
      expect(holder.ledger().dues[0]).toMatchObject({ amount: 3801_62, minimumLeft: 3801_62 });
      expect(cardTotals(holder.ledger(), NO_QUOTES)).toMatchObject({
        totalOwed: 74_765_50,
        overLimit: 0,
      });

      // The principal, and this month's 3.11% with 30% of taxes.
      holder.adjust(id, 'closeEarly');
      expect(holder.ledger().dues).toMatchObject([{ amount: 74_765_50 + 2325_21 + 2 * 348_78 }]);
    }
  );

  test('a very small one at the ceiling has the same principal from its parts as from its rate', () => {
    const small = [fc.integer({ min: 5, max: 300 }), fc.integer({ min: 2, max: 12 })];
    fc.assert(
      fc.property(...small, (lira, count) => {
        const parts = partsOf(aSpend('2027-01-05', lira, count, { monthlyRate: '4.08' }));
        const partAmounts = parts.map(({ amount }) => amount);
        expect(partsOf(aSpend('2027-01-05', lira, count, { partAmounts }))).toEqual(parts);
      })
    );
  });

  const LISTED = { amount: '3801.62', part: '8', parts: '48', financed: 'restructuring' };

  test('one copied from the statement with its principal is owed at that, also after an edit', () => {
    const holder = cardHolder('2027-01-28');
    const plans = [{ ...LISTED, principal: '80000' }];
    holder.addCard({ limit: '60000', debt: '3801.62', paid: 'all', plans });
    const expected = { totalOwed: 74_765_50, overLimit: 0 };
    expect(cardTotals(holder.ledger(), NO_QUOTES)).toMatchObject(expected);
    holder.edit(holder.ledger().spends[0].id, { description: 'Old debt' });
    expect(cardTotals(holder.ledger(), NO_QUOTES)).toMatchObject(expected);
    expect(instalmentOutlook([holder.ledger()])).toMatchObject({
      left: 40 * 3801_62,
      principalLeft: 74_765_50,
    });
  });

  test.each([
    ['', 'required'],
    ['800000', 'belowPrincipal'],
    ['8000', 'tooDear'],
  ])('a copied plan with a principal of "%s" is refused', (principal, error) => {
    const plans = [{ ...LISTED, principal }];
    expect(() => cardHolder('2027-01-28').addCard({ plans })).toThrow(error);
  });

  test.each(['80000', '78500', '0'])('a restructuring replaces a recorded debt of %s', (debt) => {
    const holder = cardHolder('2027-01-28');
    holder.addCard({ debt });
    holder.spend({ ...RESTRUCTURED, monthlyRate: '3.11' });
    expect(holder.ledger()).toMatchObject({ status: 'clear', credit: 0, totalOwed: 80_000_00 });
  });

  test("unequal parts are the bank's own, and an empty one repeats the one before", () => {
    const holder = cardHolder('2027-01-05');
    holder.addCard({});
    holder.spend({ amount: '3000', instalments: '3', pricing: 'parts', parts: ['1150', '1080'] });
    expect(holder.ledger().dues.map(({ amount }) => amount)).toEqual([1150_00, 1080_00, 1080_00]);
    expect(holder.ledger().totalOwed).toBe(3000_00);
  });

  test.each([
    ['900', 'belowPrincipal'],
    ['10500', 'tooDear'],
  ])('a part of %s for 3,000 in 3 is refused', (part, error) => {
    const holder = cardHolder('2027-01-05');
    holder.addCard({});
    expect(() => holder.spend({ amount: '3000', instalments: '3', pricing: 'part', part })).toThrow(
      error
    );
  });

  test('whatever the parts, their principal sums to the amount and no interest is negative', () => {
    const amounts = fc.array(fc.integer({ min: 0, max: 5000_00 }), { minLength: 1, maxLength: 48 });
    fc.assert(
      fc.property(amounts, fc.integer({ min: 30, max: 100 }), (partAmounts, share) => {
        const amount = Math.ceil((sumBy(partAmounts, Number) * share) / 100);
        const parts = partsOf({
          amount,
          partAmounts,
          instalments: partAmounts.length,
          date: '2027-01-05',
        });
        expect(parts.map((part) => part.amount)).toEqual(partAmounts);
        expect(sumBy(parts, principalOf)).toBe(amount);
        expect(parts.every(({ interest }) => interest >= 0)).toBe(true);
      })
    );
  });
});

describe('a dollar balance', () => {
  const currency = 'USD';
  const book = bookAfter(
    EMPTY_BOOK,
    cardWrites({
      printed: [
        aStatement('2027-01-15', 5000),
        aStatement('2027-01-15', 120, { currency, dueDate: '2027-01-27' }),
      ],
      payments: [{ ...aPayment('2027-01-18', 20), currency }],
    })
  );
  const [ledger] = cardLedgers(book, '2027-01-20');

  test('has its own due, and counts at the ask in the debt and the limit', () => {
    const quotes = new Map([['usd', { bid: 49, ask: 50 }]]);
    expect(ledger.closed).toBe(5000_00);
    expect(cardTotals(ledger, quotes)).toMatchObject({
      totalOwed: 10_000_00,
      available: 40_000_00,
    });
    expect(debtOverview(book, '2027-01-20', quotes)).toMatchObject({
      totalOwed: 10_000_00,
      dues: [
        { unit: 'try', amount: 5000_00, date: '2027-01-25' },
        { unit: 'usd', amount: 100_00, minimum: 100_00, date: '2027-01-27' },
      ],
    });
  });

  test('is left out, and named, while there is no rate', () => {
    expect(cardTotals(ledger, NO_QUOTES)).toMatchObject({
      totalOwed: 5000_00,
      unpriced: [{ currency }],
    });
  });

  test("takes the lira statement's dates where it has none of its own", () => {
    const writes = cardWrites({
      printed: [aStatement('2027-01-17', 5000, { dueDate: '2027-01-29' })],
      spends: [aSpend('2027-01-16', 30, 1, { currency })],
    });
    const [inLira] = cardLedgers(bookAfter(EMPTY_BOOK, writes), '2027-01-20');
    expect(inLira.foreign[0].dues).toMatchObject([{ amount: 30_00, dueDate: '2027-01-29' }]);
    expect(balanceIn(inLira, 'EUR').closedStatement.dueDate).toBe('2027-01-29');
  });

  describe('turned into lira', () => {
    const entry = { amount: 100_00, date: '2027-01-20', inLira: 5100_00 };
    const converted = bookAfter(
      book,
      saveCardPayment(balanceIn(ledger, currency), entry, { id: 'paid' })
    );
    const [inLira] = cardLedgers(converted, '2027-01-20');
    const [dollars] = inLira.foreign;
    const payment = dollars.payments.find(({ id }) => id === 'paid');
    function owedAfter(writes) {
      const [{ open, foreign }] = cardLedgers(bookAfter(converted, writes), '2027-01-20');
      return [open, foreign[0].totalOwed];
    }

    test('moves to the open statement', () => {
      expect(inLira).toMatchObject({ closed: 5000_00, open: 5100_00, foreign: [{ totalOwed: 0 }] });
    });

    test('is corrected on both sides at once', () => {
      const edit = (change) => saveCardPayment(dollars, { ...entry, ...change }, payment);
      expect(cardPaymentValues(dollars, payment).inLira).toBe('5100');
      expect(owedAfter(edit({ amount: 60_00, inLira: 3060_00 }))).toEqual([3060_00, 40_00]);
      expect(owedAfter(edit({ inLira: undefined }))).toEqual([0, 0]);
    });

    test('is owed once again, and only once, when either half is deleted', () => {
      expect(owedAfter(deleteCardPayment(payment, dollars))).toEqual([0, 100_00]);
      expect(owedAfter(deleteSpend(inLira.spends[0], inLira))).toEqual([0, 100_00]);
    });
  });

  test('goes with its card', () => {
    expect(bookAfter(book, deleteCard(ledger))).toEqual(EMPTY_BOOK);
  });
});
