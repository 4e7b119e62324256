import { expect, test } from 'vitest';
import { checked, docTypeOfColumns, docTypeSchema, isCardReading, isTradeReading } from '..';

test('a kind that is not a card’s is not thereby a list of trades', () => {
  const neither = docTypeSchema.options.filter(
    (docType) => !isCardReading({ docType }) && !isTradeReading({ docType })
  );
  expect(neither).toEqual(expect.arrayContaining(['holdingList', 'loanPlan']));
});

const ROWS = [
  {
    no: 1,
    dueDate: '2026-11-15',
    amount: 576.19,
    principal: 476.19,
    interest: 100,
    balance: 523.81,
  },
  { no: 2, dueDate: '2026-12-15', amount: 576.19, principal: 523.81, interest: 52.38, balance: 0 },
];
const FIELDS = { principal: 1000, monthlyRate: 10, termMonths: 2, startDate: '2026-10-15' };

test.each([
  ['nothing', {}, ROWS, []],
  ['a yearly rate', { monthlyRate: 95 }, ROWS, ['doubtful monthlyRate']],
  ['another principal', { principal: 1100 }, ROWS, ['amount_mismatch 0']],
  ['no last page', {}, ROWS.slice(0, 1), ['sum_mismatch principal', 'doubtful termMonths']],
  ['no first page', {}, ROWS.slice(1), ['amount_mismatch 0', 'doubtful 0']],
  ['a misread year', {}, [ROWS[0], { ...ROWS[1], dueDate: '2028-12-15' }], ['doubtful 1']],
])('a loan plan with %s wrong is checked', (_fault, fields, rows, expected) => {
  const { warnings } = checked({
    docType: 'loanPlan',
    fields: { ...FIELDS, ...fields },
    rows,
    warnings: [],
  });
  expect(warnings.map(({ code, field, row }) => `${code} ${field ?? row}`)).toEqual(expected);
});

test.each([
  [['symbol', 'quantity'], 'holdingList'],
  [['date', 'symbol', 'quantity'], undefined],
  [['date', 'symbol', 'quantity', 'amount'], 'fundTx'],
  [['date', null, 'description', 'amount'], 'midPeriod'],
])('the columns %j make %s', (columns, docType) => {
  expect(docTypeOfColumns(columns)).toBe(docType);
});
