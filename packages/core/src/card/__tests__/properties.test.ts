import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../calendar';
import { MAX_KURUS } from '../../money';
import {
  canSplitSpend,
  chargesOf,
  creditElsewhere,
  cutCalendar,
  instalmentOutlook,
  payCard,
  previewBilling,
  previewPayment,
  spendAdjustments,
  spendForm,
  spendFormValues,
  splitSpend,
  statementLines,
} from '..';
import { aPayment, aSpend, aStatement, ledgerOn } from './support';

const TODAY = '2027-01-07';
const between = (min, max) => fc.integer({ min, max });
const day = between(-400, 0).map((offset) => addDays(TODAY, offset));
const card = fc.record({ cutDay: between(1, 28), dueOffsetDays: between(1, 30) });
const spend = fc
  .tuple(day, between(-500_000, 2_000_000), fc.oneof(fc.constant(1), between(2, 48)))
  .map(([date, amount, parts]) => aSpend(date, 0, parts, { amount }));
const payment = fc.tuple(day, between(1, 9000)).map((terms) => aPayment(...terms));
const statement = fc
  .tuple(day, between(-500, 20_000), fc.option(between(1, 45), { nil: undefined }))
  .map(([cut, debt, next]) => aStatement(cut, debt, { nextCutDate: next && addDays(cut, next) }));
const typed = { card, spends: fc.array(spend), payments: fc.array(payment) };
const account = fc.record({ ...typed, printed: fc.array(statement, { maxLength: 4 }) });

const total = (items) => sumBy(items, (item) => item.amount);
const net = ({ closed, open, accumulated, credit }) => closed + open + accumulated - credit;

test('parts sum to the spend, one a period, and only the first differs', () => {
  const amount = fc.bigInt(BigInt(-MAX_KURUS), BigInt(MAX_KURUS)).map(Number);
  fc.assert(
    fc.property(card, spend, amount, (cycle, terms, kurus) => {
      const [first, ...rest] = chargesOf({ ...terms, amount: kurus }, cutCalendar(cycle));
      expect(first.amount + total(rest)).toBe(kurus);
      expect(rest.map(({ period }) => period - first.period)).toEqual(rest.map((_, i) => i + 1));
      expect(rest).toHaveLength(terms.instalments - 1);
      for (const part of rest) expect(part.amount).toBe(Math.trunc(kurus / terms.instalments) + 0);
    })
  );
});

test('every day lies after one cut and up to the next, whatever was printed', () => {
  fc.assert(
    fc.property(account, day, (records, date) => {
      const calendar = cutCalendar(records.card, records.printed);
      const period = calendar.periodOf(date);
      expect(calendar.cutDate(period - 1) < date && date <= calendar.cutDate(period)).toBe(true);
      expect(calendar.periodOfCut(calendar.cutDate(period))).toBe(period);
    })
  );
});

test('what is owed is spending less payments, on any later day', () => {
  fc.assert(
    fc.property(fc.record(typed), between(0, 1600), (records, days) => {
      const ledger = ledgerOn(addDays(TODAY, days), records);
      expect(net(ledger)).toBe(total(records.spends) - total(records.payments));
      expect(ledger.credit > 0 && ledger.open > 0).toBe(false);
    })
  );
});

test('lines add up to each statement, and only a printed one has an unexplained rest', () => {
  fc.assert(
    fc.property(account, (records) => {
      const ledger = ledgerOn(TODAY, records);
      for (const each of [...ledger.pastStatements, ...ledger.comingStatements]) {
        const lines = statementLines(ledger, each);
        const { toClosed, toLater } = creditElsewhere(ledger, each, lines);
        expect(Math.min(toClosed, toLater)).toBeGreaterThanOrEqual(0);
        if (each.amount > 0) expect(total(lines) + toClosed).toBe(each.amount);
        if (!each.printed) expect(lines.some(({ kind }) => kind === 'notItemised')).toBe(false);
      }
    })
  );
});

test('the order of the records changes nothing', () => {
  fc.assert(
    fc.property(account, ({ card, spends, payments, printed }) => {
      const { dues } = ledgerOn(TODAY, { card, spends, payments, printed });
      [spends, payments, printed] = [spends, payments, printed].map((list) => list.toReversed());
      expect(ledgerOn(TODAY, { card, spends, payments, printed }).dues).toEqual(dues);
    })
  );
});

test('moving, closing and splitting change when a spend is billed, never how much is owed', () => {
  fc.assert(
    fc.property(fc.record(typed), spend, (records, target) => {
      const having = (...spends) =>
        ledgerOn(TODAY, { ...records, spends: [...records.spends, ...spends] });
      const before = having(target);
      const changed = spendAdjustments(target, before).map((adjustment) => adjustment.spend);
      if (canSplitSpend(target, before)) {
        changed.push(splitSpend(target, 7, before));
      }
      for (const each of changed) expect(net(having(each))).toBe(net(before));
    })
  );
});

test('the monthly load of running plans sums to what is left of them', () => {
  fc.assert(
    fc.property(fc.array(account, { maxLength: 3 }), (accounts) => {
      const outlook = instalmentOutlook(accounts.map((records) => ledgerOn(TODAY, records)));
      expect(total(outlook.months)).toBe(outlook.left);
    })
  );
});

test('a preview shows what saving then gives', () => {
  fc.assert(
    fc.property(account, spend, payment, (records, draft, paid) => {
      const before = ledgerOn(TODAY, records);
      const [replaced, ...others] = records.spends;
      const spent = ledgerOn(TODAY, { ...records, spends: [...others, draft] });
      const { limitTaken } = previewBilling(before, draft, replaced?.id);
      expect(before.available - limitTaken).toBe(spent.available);

      const [, ...interest] = payCard(before, paid).map(({ id, data }) => ({ id, ...data }));
      const { closed, open, credit } = ledgerOn(TODAY, {
        ...records,
        spends: [...records.spends, ...interest],
        payments: [...records.payments, paid],
      });
      expect(previewPayment(before, paid)).toMatchObject({ closed, open, credit });
    })
  );
});

test('saving a spend unedited changes none of its charges, however it was stored', () => {
  const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
  const marks = fc.record({ settled: maybe(between(0, 48)), putOff: maybe(between(-4, 4)) });
  fc.assert(
    fc.property(account, spend, marks, (records, plain, { settled = 0, putOff }) => {
      fc.pre(Math.abs(plain.amount) >= plain.instalments);
      const ledger = ledgerOn(TODAY, records);
      const { calendar } = ledger;
      const edited = {
        ...plain,
        settledParts: Math.min(settled, plain.instalments),
        firstCut:
          putOff === undefined
            ? undefined
            : calendar.cutDate(calendar.periodOf(plain.date) + putOff),
      };
      const saved = spendForm(ledger, { edited }).parse(spendFormValues(ledger, { edited }));
      expect(chargesOf(saved, calendar)).toEqual(chargesOf(edited, calendar));
    }),
    { numRuns: 400 }
  );
});
