// A constructed bank bills random purchases by its own rules, and its documents arrive in any order.
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../calendar';
import { put } from '../../record';
import { bookOf, importCard, row, ledgerOn, typed } from './importing';

const USUAL_CUTS = ['08', '09', '10', '11', '12'].map((month) => `2026-${month}-15`);
const OPEN = USUAL_CUTS.length;
const TODAY = '2026-12-30';

const between = (min, max) => fc.integer({ min, max });
const anyPurchase = fc.record({
  nearCut: between(0, OPEN - 1),
  daysFromCut: fc.oneof(between(-2, 3), between(-9, 9)),
  postsLate: fc.boolean(),
  parts: fc.constantFrom(1, 1, 2, 3, 6, 12),
  kind: fc.constantFrom('purchase', 'purchase', 'refund', 'payment'),
  oddKurus: between(0, 99),
  typedDaysOff: fc.option(between(-3, 3), { freq: 2 }),
});
const anyBank = fc.record({
  purchases: fc.array(anyPurchase, { minLength: 1, maxLength: 8 }),
  drifts: fc.array(between(-2, 2), { minLength: OPEN, maxLength: OPEN }),
  remainderLast: fc.boolean(),
  datesByBilling: fc.boolean(),
});

function ledgerOf({ purchases, drifts, remainderLast, datesByBilling }) {
  const cuts = USUAL_CUTS.map((cut, at) => addDays(cut, drifts[at]));
  const entries = purchases.map((purchase, at) => {
    const { nearCut, daysFromCut, postsLate, kind, oddKurus } = purchase;
    const parts = kind === 'payment' ? 1 : purchase.parts;
    const late = postsLate && kind !== 'payment' && daysFromCut > -3;
    const first = nearCut + Number(daysFromCut > 0 || late);
    const date = addDays(cuts[nearCut], daysFromCut);
    const total = 1000_00 + at * 71_00 + oddKurus;
    const charges = range(1, parts + 1).map((part) => {
      const period = first + part - 1;
      const kurus =
        Math.floor(total / parts) + (part === (remainderLast ? parts : 1) ? total % parts : 0);
      const shown = datesByBilling && part > 1 ? addDays(cuts[period - 1] ?? TODAY, 5) : date;
      const printed = row(shown, `SHOP ${at}`, kurus / 100, {
        kind,
        ...(parts > 1 && { part, parts }),
      });
      return { period, kurus: kind === 'purchase' ? kurus : -kurus, printed };
    });
    return { ...purchase, id: `typed ${at}`, parts, date, total, charges };
  });
  return { cuts, entries, charges: entries.flatMap((entry) => entry.charges) };
}

function typedIn({ id, date, typedDaysOff, kind, total, parts }) {
  if (typedDaysOff === null) return [];
  const day = addDays(date, typedDaysOff);
  return kind === 'payment'
    ? put('Payment', { id, targetId: 'card', targetType: 'card', amount: total, date: day })
    : typed(id, day, kind === 'refund' ? -total : total, { instalments: parts });
}

test('whatever was typed, and in whatever order documents come, the card ends as the bank has it', () => {
  const anyOrder = fc.shuffledSubarray(range(OPEN), { minLength: OPEN });
  fc.assert(
    fc.property(anyBank, anyOrder, (bank, order) => {
      const { cuts, entries, charges } = ledgerOf(bank);
      const billed = (counts) =>
        sumBy(charges, ({ period, kurus }) => (counts(period) ? kurus : 0));
      const debtAt = (cut) => 50_000_00 + billed((period) => period <= cut);
      const upload = (book, at) =>
        importCard(
          book,
          at === OPEN
            ? { asOf: TODAY, kind: 'currentDebt' }
            : { cutDate: cuts[at], dueDate: addDays(cuts[at], 10), debt: debtAt(at) },
          charges.filter(({ period }) => period === at).map(({ printed }) => printed)
        );

      const documents = [...order, OPEN];
      const book = documents.reduce(
        (held, at) => upload(held, at).book,
        bookOf(...entries.flatMap(typedIn))
      );
      const { closed, open, credit, accumulated, closedStatement } = ledgerOn({ book }, TODAY);
      expect(book.CardSpend.length + book.Payment.length).toBe(entries.length);
      expect(closedStatement.amount).toBe(debtAt(OPEN - 1));

      // Only a remainder that no document has shown yet, or that the bank bills last, is unknown.
      const unsure = entries.filter(
        (entry) => bank.remainderLast || entry.charges[0].period === OPEN
      );
      const leeway = sumBy(unsure, ({ total, parts }) => (total % parts) * parts);
      expect(Math.abs(closed + open - credit - debtAt(OPEN))).toBeLessThanOrEqual(leeway);
      expect(Math.abs(accumulated - billed((period) => period > OPEN))).toBeLessThanOrEqual(leeway);
      for (const at of documents) expect(upload(book, at).changes).toEqual([]);
    })
  );
});
