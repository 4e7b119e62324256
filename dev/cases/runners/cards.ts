import { cardStanding, toKurus, toLira, type CardAccount, type Day } from '@kesedar/core';
import { mapValues } from 'es-toolkit';
import type { CaseRunner } from '../runner';

type Row = Record<string, unknown>;

interface CardCase {
  cutDay: number;
  dueOffsetDays: number;
  today: Day;
  spends?: Row[];
  payments?: Row[];
  statements?: Row[];
}

const IN_LIRA = ['amount', 'debt', 'minPayment'];

const inKurus = (rows: Row[] = []): unknown[] =>
  rows.map((row) =>
    mapValues(row, (value, key) => (IN_LIRA.includes(key) ? toKurus(String(value)) : value))
  );

export const run: CaseRunner<CardCase> = ({ today, spends, payments, statements, ...cycle }) => {
  const account = {
    card: { ...cycle, limit: toKurus(100_000) },
    spends: inKurus(spends),
    payments: inKurus(payments),
    printed: inKurus(statements),
  };
  const standing = cardStanding(account as unknown as CardAccount, today);
  const { closed, open, accumulated, credit, closedStatement } = standing;
  return {
    ...mapValues({ closed, open, accumulated, credit }, toLira),
    dueDate: closedStatement.dueDate,
  };
};
