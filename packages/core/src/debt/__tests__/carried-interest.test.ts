import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { debtOverview, waysToPay } from '..';
import { CardBank } from '../../../../../dev/bank';
import { interestWithTaxes } from '../../../../../dev/bank/plans';
import { aPayment, aSpend, aStatement, cardWrites } from '../../../../../dev/card-records';
import {
  deleteCard,
  previewPayment,
  saveCardPayment,
  savePrintedStatement,
  spendForm,
  spendFormValues,
} from '../../card';
import { EMPTY_BOOK } from '../../book';
import { put, remove } from '../../record';
import { bookOf, written } from './books';

const card = { cutDay: 1, limit: 100_000_00 };
const AFTER_CUT = '2027-02-03';

/** 8,000 is carried through January, and bears 330.99. */
const carrying = (...later) =>
  bookOf(
    cardWrites({
      card,
      printed: [aStatement('2027-01-01', 10_000)],
      payments: [aPayment('2027-01-05', 2000), ...later],
    })
  );
const ledgerIn = (book, today = AFTER_CUT) => debtOverview(book, today).accounts.card[0];

test.each(['2027-01-20', AFTER_CUT])('on %s the due has the interest, and the debt not', (day) => {
  expect(debtOverview(carrying(), day)).toMatchObject({
    totalOwed: 8_000_00,
    dues: [{ date: '2027-02-11', amount: 8_330_99, minimum: 1_666_20, estimated: true }],
  });
});

test('the card and its statement ask for that minimum too', () => {
  expect(ledgerIn(carrying())).toMatchObject({
    minimumLeft: 1_666_20,
    closedStatement: { minimum: 1_666_20 },
  });
});

test('nobody is called late over the estimate', () => {
  expect(ledgerIn(carrying(aPayment('2027-02-10', 1600)), '2027-02-15').status).toBe('carried');
});

test('paying in full records the interest, and leaves no credit', () => {
  const book = carrying();
  const [{ amount, writes }] = waysToPay(debtOverview(book, AFTER_CUT).dues[0], book, AFTER_CUT);
  expect(amount).toBe(8_330_99);
  expect(ledgerIn(written(book, writes))).toMatchObject({ totalOwed: 0, credit: 0, dues: [] });
});

test.each([
  [7_000_00, { interest: 0, closed: 1_000_00, credit: 0 }],
  [8_300_00, { interest: 300_00, closed: 0, credit: 0 }],
  [9_000_00, { interest: 330_99, closed: 0, credit: 669_01 }],
])('a typed payment of %i kuruş does what its preview said', (amount, { interest, ...left }) => {
  const [book, entry] = [carrying(), { amount, date: AFTER_CUT }];
  expect(previewPayment(ledgerIn(book), entry)).toMatchObject({ interest, ...left });
  const writes = saveCardPayment(ledgerIn(book), entry, { id: 'typed' });
  expect(ledgerIn(written(book, writes))).toMatchObject(left);
});

test('statements paid in time and recorded months later bear no interest', () => {
  const today = '2027-03-03';
  let book = bookOf(cardWrites({ card, spends: [aSpend('2026-12-29', 3000, 3)] }));
  const onTime = () =>
    waysToPay(debtOverview(book, today).dues[0], book, today).find(({ name }) => name === 'onTime');
  for (const date of ['2027-01-11', '2027-02-11']) {
    expect(onTime().writes).toMatchObject([{ data: { amount: 1_000_00, date } }]);
    book = written(book, onTime().writes);
  }
  expect(debtOverview(book, today).dues).toMatchObject([{ amount: 1_000_00, estimated: false }]);
  expect(onTime()).toBeUndefined();
});

describe('interest that a payment recorded', () => {
  const pay = (book, id, amount, date = AFTER_CUT) =>
    written(book, saveCardPayment(ledgerIn(book), { amount, date }, { id }));
  const typeIn = (book, subject, typed) => {
    const ledger = ledgerIn(book);
    const values = { ...spendFormValues(ledger, subject), ...typed };
    return written(
      book,
      put('CardSpend', { id: 'own', ...spendForm(ledger, subject).parse(values) })
    );
  };
  const paid = pay(carrying(), 'typed', 8_330_99);

  test('goes with that payment, and stays behind no deleted card', () => {
    const book = written(paid, remove('Payment', 'typed'));
    const ledger = ledgerIn(book);
    expect(ledger).toMatchObject({ totalOwed: 8_000_00, billedInterest: 330_99, spends: [] });
    expect(written(book, deleteCard(ledger))).toEqual(EMPTY_BOOK);
  });

  test('goes once a forgotten payment shows that nothing was carried', () => {
    const ledger = ledgerIn(pay(paid, 'forgotten', 8_000_00, '2027-01-10'));
    expect(ledger).toMatchObject({ credit: 8_330_99, spends: [] });
  });

  test('is the same after a slip is corrected as without the slip', () => {
    const amount = fc.integer({ min: 7_900_00, max: 8_500_00 });
    fc.assert(
      fc.property(amount, amount, (slip, meant) => {
        const ledger = ledgerIn(pay(pay(carrying(), 'typed', slip), 'typed', meant));
        expect(ledger.totalOwed).toBe(Math.max(0, 8_000_00 - meant));
        expect(ledger.credit).toBe(Math.max(0, meant - 8_330_99));
      })
    );
  });

  test("gives way to the bank's own figure, typed in beside it", () => {
    const ledger = ledgerIn(typeIn(paid, { kind: 'interest' }, { amount: '300' }));
    expect(ledger).toMatchObject({ totalOwed: 0, credit: 30_99, spends: [{ id: 'own' }] });
  });

  test('is not billed again when the printed statement was cut days earlier', () => {
    const printed = savePrintedStatement(ledgerIn(paid), aStatement('2027-01-29', 8330));
    expect(ledgerIn(written(paid, printed))).toMatchObject({ totalOwed: 0, credit: 99 });
  });

  test('holds once the user has corrected it', () => {
    const book = typeIn(paid, { edited: ledgerIn(paid).spends[0] }, { amount: '340' });
    expect(ledgerIn(book).totalOwed).toBe(9_01);
  });
});

test('months of minimums with no statement typed in keep to the simulated bank', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2000, max: 39_000 }), fc.constantFrom(1, 3), (lira, parts) => {
      const bank = new CardBank({
        ...card,
        openedOn: '2026-12-29',
        daysToPay: 10,
        interestOn: ({ unpaid, days }) => interestWithTaxes(unpaid, '3.08', days),
      });
      bank.sell({ kind: 'purchase', description: '', amount: lira * 100, parts });
      let book = bookOf(cardWrites({ card, spends: [aSpend('2026-12-29', lira, parts)] }));
      for (const month of [1, 2, 3, 4, 5]) {
        const today = `2027-0${month}-08`;
        bank.runUntil(today);
        const [due] = debtOverview(book, today).dues;
        expect(due.amount).toBe(bank.figures().closed);
        const [, minimum] = waysToPay(due, book, today);
        expect(minimum.amount).toBe(bank.statements.at(-1).minimum);
        book = written(book, minimum.writes);
        bank.pay(minimum.amount);
      }
    }),
    { numRuns: 20 }
  );
});
