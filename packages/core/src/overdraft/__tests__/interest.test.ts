import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../calendar';
import { debtOverview, waysToPay } from '../../debt';
import {
  movementForm,
  overdraftForm,
  overdraftUsages,
  planEntry,
  planMovement,
  planOverdraft,
  removalFault,
  withRateSince,
} from '..';
import { overdraftUsage } from '../usage';
import { bookOf, faultsIn, salaryAccount, written } from '../../debt/__tests__/books';

const opened = (used, since, today) =>
  bookOf(planOverdraft({ ...salaryAccount, used }, [], { id: 'opening', date: since }, today));
const usageOn = (book, day) => overdraftUsages(book, day)[0];
const duesOn = (book, day) =>
  debtOverview(book, day).dues.map(({ date, amount }) => [date, amount]);

function entered(book, kind, amount, date) {
  const usage = usageOn(book, date);
  const line = movementForm(usage, date).parse({ kind, amount, date });
  return written(book, planEntry({ ...line, id: `${kind}/${date}` }, usage));
}

function tapped(book, way, day) {
  const ways = waysToPay(debtOverview(book, day).dues[0], book, day);
  return written(book, ways.find(({ name }) => name === way).writes);
}

const wholeJanuary = opened(20_000_00, '2026-12-31');

describe('what falls due on an overdraft', () => {
  it.each([
    ['2027-01-31', 1_343_33],
    ['2027-01-16', 1_213_33],
    ['2026-12-01', 1_074_67],
  ])('keeps 5%% for the nights before a rate of 4%% from %s', (since, interest) => {
    const { overdraft, movements, used } = usageOn(wholeJanuary, '2027-01-31');
    const edited = { ...salaryAccount, used, ...withRateSince(overdraft, '4', since) };
    const writes = planOverdraft(edited, movements, { id: 'edit', date: '2027-01-31' });
    expect(duesOn(written(wholeJanuary, writes), '2027-01-31')[0]).toEqual([
      '2027-01-31',
      interest,
    ]);
  });

  it('is the interest of the days used, though it was repaid before the statement', () => {
    const repaid = entered(opened(21_455_00, '2026-12-31'), 'payment', '21455', '2027-01-30');
    expect(duesOn(repaid, '2027-01-30')).toEqual([['2027-01-31', 1_394_57]]);
  });

  it('is one day’s interest for one day’s use', () => {
    expect(duesOn(opened(20_000_00, '2027-01-30'), '2027-01-30')[0]).toEqual(['2027-01-31', 43_33]);
  });

  it('equals what a bank adds up night by night', () => {
    const changes = fc.array(fc.record({ day: fc.nat(70), to: fc.nat(50_000_00) }), {
      maxLength: 12,
    });
    fc.assert(
      fc.property(changes, (given) => {
        const writes = [];
        let balance = 0;
        let januaryKurusNights = 0;
        for (const index of range(71)) {
          const date = addDays('2026-12-01', index);
          const to = given.find(({ day }) => day === index)?.to ?? balance;
          const kind = to > balance ? 'draw' : 'payment';
          if (to !== balance)
            writes.push(
              planMovement('overdraft', { id: date, kind, amount: Math.abs(to - balance), date })
            );
          balance = to;
          if (date >= '2026-12-31' && date < '2027-01-31') januaryKurusNights += balance;
        }
        const interest = Math.round(januaryKurusNights / 600);
        const { billed } = usageOn(written(opened(0, '2026-12-01'), writes), '2027-02-10').interest;
        expect(billed.amount).toBe(interest + 2 * Math.round((interest * 15) / 100));
      })
    );
  });

  it('stays due after the statement day until it is settled', () => {
    expect(duesOn(wholeJanuary, '2027-02-03')[0]).toEqual(['2027-01-31', 1_343_33]);
  });

  it('does not start overdue when the balance is older than the last statement', () => {
    const book = opened(20_000_00, '2026-11-15', '2027-01-07');
    expect(duesOn(book, '2027-01-07')[0]).toEqual(['2027-01-31', 1_343_33]);
    expect(usageOn(entered(book, 'payment', '5000', '2027-01-06'), '2027-01-07').used).toBe(
      15_000_00
    );
  });
});

describe('settling the interest', () => {
  it.each(['2027-01-20', '2027-01-31', '2027-02-03'])(
    'on %s leaves the balance as it was',
    (day) => {
      const book = tapped(wholeJanuary, 'interest', day);
      expect(usageOn(book, day).used).toBe(20_000_00);
      expect(duesOn(book, '2027-02-03')[0]).toEqual(['2027-02-28', 1_213_33]);
    }
  );

  it('ahead of the statement leaves due what a later draw adds', () => {
    const book = entered(
      tapped(wholeJanuary, 'interest', '2027-01-20'),
      'draw',
      '20000',
      '2027-01-30'
    );
    expect(duesOn(book, '2027-01-30')[0]).toEqual(['2027-01-31', 43_34]);
  });

  it('with the bank’s lower figure leaves nothing of the estimate', () => {
    expect(
      duesOn(entered(wholeJanuary, 'interestPaid', '1300', '2027-02-01'), '2027-02-01')[0][0]
    ).toBe('2027-02-28');
  });

  it('by adding it to the balance may pass the limit, and the overdraft can still be edited', () => {
    const day = '2027-02-02';
    const usage = usageOn(tapped(opened(50_000_00, '2026-12-31'), 'interestAdded', day), day);
    expect(usage).toMatchObject({ used: 53_358_33, interest: { billed: { amount: 0 } } });
    const typed = {
      bank: 'Bank',
      limit: '50000',
      used: '53358.33',
      monthlyRate: '5',
      statementDay: '31',
      since: day,
    };
    expect(faultsIn(overdraftForm(day, usage), typed)).toEqual({});
  });

  it('stays settled when the statement day changes', () => {
    const settled = tapped(wholeJanuary, 'interest', '2027-01-31');
    const { movements } = usageOn(settled, '2027-02-03');
    const moved = written(
      settled,
      planOverdraft({ ...salaryAccount, statementDay: 15 }, movements, {
        id: 'edit',
        date: '2027-02-03',
      })
    );
    expect(duesOn(moved, '2027-02-03')[0]).toEqual(['2027-02-15', 650_00]);
  });
});

describe('paying the balance with its interest', () => {
  const day = '2027-02-10';

  it.each([
    ['typed', () => entered(wholeJanuary, 'payment', '21776.66', day)],
    ['in one tap', () => tapped(wholeJanuary, 'balance', day)],
  ])('%s leaves nothing owed and nothing due', (_, pay) => {
    const book = pay();
    const { used, movements } = usageOn(book, day);
    expect([used, duesOn(book, day)]).toEqual([0, []]);
    expect(
      sumBy(
        movements.filter(({ date }) => date === day),
        ({ amount }) => amount
      )
    ).toBe(21_776_66);
  });

  it('keeps the draw from being deleted', () => {
    const usage = usageOn(tapped(wholeJanuary, 'balance', day), day);
    expect(removalFault(usage.movements.at(-1), usage)).toBe('overdrafts:errors.alreadyRepaid');
  });
});

it('bills a balance that stood for a whole period exactly its monthly estimate', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 50_000_00 }), (amount) => {
      const drawn = [{ kind: 'draw', amount, date: '2026-12-31' }];
      const { estimate, interest } = overdraftUsage(salaryAccount, drawn, '2027-01-07');
      expect(estimate.monthly).toBe(interest.running.amount);
      expect(Math.abs(estimate.monthly - (amount * 0.05 * 1.3 * 31) / 30)).toBeLessThan(2);
    })
  );
});
