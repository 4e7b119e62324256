// Every expected figure was worked out from the billing rules, as shown, before running the code.
import { expect, test } from 'vitest';
import { toKurus } from '../../money';
import { spendAdjustments, splitSpend, statementLines } from '..';
import { aPayment, aSpend, aStatement, ledgerOn } from './support';

test('a card lives fourteen months', () => {
  const records = { spends: [], payments: [], printed: [] };
  const save = (spend) => {
    records.spends = [...records.spends.filter(({ id }) => id !== spend.id), spend];
    return spend;
  };
  const spend = (...terms) => save(aSpend(...terms));
  const pay = (date, lira) => records.payments.push(aPayment(date, lira));
  const adjust = (day, target, action) =>
    save(spendAdjustments(target, ledgerOn(day, records)).find((a) => a.action === action).spend);
  function on(day, figures, more = {}) {
    const [closed, open, accumulated] = figures.map(toKurus);
    const ledger = ledgerOn(day, records);
    expect(ledger, day).toMatchObject({ closed, open, accumulated, credit: 0, ...more });
    return ledger;
  }

  // January 2026: added with a statement to pay.
  records.printed.push(aStatement('2026-01-15', 3000));
  on('2026-01-20', [3000, 0, 0], { minimumLeft: 600_00 });
  pay('2026-01-26', 3000);

  // February: 10,000 in 12 is 833.37, then 11 × 833.33. Groceries on the cut day are inside.
  const fridge = spend('2026-02-03', 10_000, 12);
  spend('2026-02-15', 1250.5);
  on('2026-02-15', [2083.87, 833.33, 8333.3]);
  pay('2026-02-25', 2083.87);

  // March: 6 × 4,000 begins. Only a little over the minimum (20% = 966.67) is paid.
  spend('2026-02-16', 24_000, 6);
  on('2026-03-15', [4833.33, 4833.33, 23_499.97], { available: 16_833_37, minimumLeft: 966_67 });
  pay('2026-03-24', 1000);
  on('2026-03-26', [3833.33, 4833.33, 23_499.97], { status: 'carried', minimumLeft: 0 });

  // April: 3,833.33 + 4,833.33 + 160.25 interest. The 25th is a Saturday.
  spend('2026-04-15', 160.25, 1, { kind: 'interest' });
  on('2026-04-15', [8826.91, 4833.33, 18_666.64], { carriedOver: 3833_33 });
  pay('2026-04-20', 1000);
  on('2026-04-27', [7826.91, 4833.33, 18_666.64], { status: 'due', minimumLeft: 765_38 });
  pay('2026-04-27', 7826.91);

  // May: a coat in 3 × 1,000, returned after the cut and refunded in 3 parts.
  spend('2026-05-02', 3000, 3);
  on('2026-05-15', [5833.33, 5833.33, 14_833.31], { carriedOver: 0 });
  pay('2026-05-25', 5833.33);
  spend('2026-05-28', -3000, 3);

  // June is missed. To come: 6 × 833.33 + 4,000 − 1,000.
  on('2026-06-25', [4833.33, 4833.33, 7999.98], { status: 'due' });
  on('2026-06-26', [4833.33, 4833.33, 7999.98], { status: 'overdue', minimumLeft: 966_67 });

  // July: 2 × 4,833.33 + 210.40. A round 10,000 leaves 122.94 for the open statement.
  spend('2026-07-15', 210.4, 1, { kind: 'interest' });
  on('2026-07-15', [9877.06, 3833.33, 4166.65], { carriedOver: 4833_33 });
  pay('2026-07-24', 10_000);
  on('2026-07-24', [0, 3710.39, 4166.65], { status: 'clear' });

  // August: the bank cuts two days late and prints 4,500, of which 3,710.39 + 600 is recorded.
  spend('2026-08-16', 600);
  const announced = { nextCutDate: '2026-09-16', nextDueDate: '2026-09-28' };
  records.printed.push(aStatement('2026-08-17', 4500, { minPayment: 950_00, ...announced }));
  const august = on('2026-08-17', [4500, 833.33, 3333.32], { minimumLeft: 950_00 });
  expect(statementLines(august, august.closedStatement).map((line) => line.amount)).toEqual([
    9877_06, -10_000_00, 833_33, 4000_00, -1000_00, 600_00, 189_61,
  ]);
  pay('2026-08-27', 4500);

  // September cuts on the announced 16th.
  on('2026-09-15', [0, 833.33, 3333.32]);
  spend('2026-09-16', 450);
  on('2026-09-16', [1283.33, 833.33, 2499.99], { closedStatement: { dueDate: '2026-09-28' } });
  pay('2026-09-28', 1283.33);

  // October: a flight bought on the 14th posts after the cut.
  const flight = adjust('2026-10-15', spend('2026-10-14', 5000), 'moveOn');
  on('2026-10-15', [833.33, 5833.33, 1666.66]);
  pay('2026-10-26', 833.33);

  // November: the fridge's last 3 parts are billed together. The flight is split after the cut.
  adjust('2026-11-02', fridge, 'closeEarly');
  const november = on('2026-11-18', [7499.99, 0, 0]);
  save(splitSpend(flight, 4, november));
  on('2026-11-18', [2499.99, 1250, 3750]);
  pay('2026-11-25', 2499.99);

  // December and January: the flight's parts, and the yearly fee.
  on('2026-12-15', [1250, 1250, 2500], { carriedOver: 0 });
  spend('2026-12-20', 750, 1, { kind: 'fee' });
  pay('2026-12-25', 1250);
  on('2027-01-15', [2000, 1250, 1250]);

  // 4,000 covers January and February, and 750 of March.
  pay('2027-01-25', 4000);
  on('2027-01-25', [0, 0, 1250], { credit: 750_00, available: 49_500_00 });
  on('2027-02-15', [0, 500, 0]);
  on('2027-03-15', [500, 0, 0], { totalOwed: 500_00 });
});
