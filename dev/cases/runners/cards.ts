import type { Day } from '@kesedar/core/calendar';
import { cardLedger, type CardCycle, type CardSpend, type CardStatement } from '@kesedar/core/card';
import { toKurus, toLira } from '@kesedar/core/money';
import type { Payment } from '@kesedar/core/record';
import { mapValues } from 'es-toolkit';
import { anAccount, aPayment, aSpend, aStatement } from '../../card-records';
import type { CaseRunner } from '../runner';

type InLira<Fields> = {
  [Name in keyof Fields]: Name extends 'amount' | 'debt' | 'minPayment' ? string : Fields[Name];
};

interface CardCase extends CardCycle {
  today: Day;
  spends?: InLira<CardSpend>[];
  payments?: InLira<Payment>[];
  statements?: InLira<CardStatement>[];
}

export const run: CaseRunner<CardCase> = ({ today, spends, payments, statements, ...card }) => {
  const account = anAccount({
    card,
    spends: spends?.map(({ amount, ...rest }) => aSpend(rest.date, amount, 1, rest)),
    payments: payments?.map(({ date, amount }) => aPayment(date, amount)),
    printed: statements?.map(({ debt, minPayment, ...dates }) =>
      aStatement(dates.cutDate, debt, {
        ...dates,
        minPayment: minPayment ? toKurus(minPayment) : undefined,
      })
    ),
  });
  const ledger = cardLedger(account, today);
  const { closed, open, accumulated, credit, totalOwed: total, closedStatement } = ledger;
  return {
    ...mapValues({ closed, open, accumulated, credit, total }, toLira),
    dueDate: closedStatement.dueDate,
  };
};
