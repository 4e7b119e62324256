import { describe, expect, test } from 'vitest';
import { correctedLines, isIncluded, linesOfReading, unresolvedLines } from '..';
import { bookOf, importCard, importLoan, importTrades, row, statement, trade } from './importing';

const BOUGHT = trade('2026-12-01', 'buy', 10, 2);
const SPENT = row('2026-12-03', 'MARKET', 25);
const INSTALMENTS = [
  { no: 1, dueDate: '2026-11-15', amount: 600, principal: 500, interest: 100, balance: 500 },
  { no: 2, dueDate: '2026-12-15', amount: 550, principal: 500, interest: 50, balance: 0 },
];

const loanWith = (marks) => ({
  docType: 'loanPlan',
  fields: {},
  rows: [{ ...INSTALMENTS[0], ...marks }, INSTALMENTS[1]],
  warnings: [],
});

describe.each([
  ['Transaction', (marks) => importTrades(bookOf(), [{ ...BOUGHT, ...marks }])],
  [
    'CardSpend',
    (marks) => importCard(bookOf(), statement('2026-12', 25), [{ ...SPENT, ...marks }]),
  ],
  ['Loan', (marks) => importLoan(bookOf(), loanWith(marks))],
])('a %s', (entity, importWith) => {
  test.each(['doubtful', 'side_unsure', 'kind_unsure', 'currency_unsure', 'model_disagrees'])(
    'waits for a tick on a row that is %s',
    (doubt) => {
      const { book, lines } = importWith({ doubt });
      expect([book[entity].length, unresolvedLines(lines).length]).toEqual([0, 1]);
      expect(importWith({ doubt, chosen: true }).book[entity]).toHaveLength(1);
    }
  );
});

const linesOf = (docType, rows, ...codes) =>
  linesOfReading(
    { docType, rows, warnings: rows.flatMap((_, at) => codes.map((code) => ({ code, row: at }))) },
    '2027-01-07'
  ).map((line) => ({ ...line, asRead: line.row }));

test('a part with no count stays ticked, unless its figures are doubted too', () => {
  const ticks = (...codes) => linesOf('cardStatement', [SPENT], ...codes).map(isIncluded);
  expect([ticks('parts_unknown'), ticks('parts_unknown', 'doubtful')]).toEqual([[true], [false]]);
});

test('naming a fund settles the figures of the corrected row alone', () => {
  const lines = linesOf('fundTx', [BOUGHT, BOUGHT], 'unknown_code', 'doubtful');
  const named = correctedLines(lines, 0, { ...BOUGHT, symbol: 'AFT' });
  expect(named.map((line) => [line.row.symbol, isIncluded(line)])).toEqual([
    ['AFT', true],
    ['AFT', false],
  ]);
});
