import { orderBy, sumBy } from 'es-toolkit';
import type { CardHabit } from '../card';
import type { Debts } from '../debt';
import type { BillBook } from '../forecast';
import { percentOf } from '../money';
import type { PayoffDebt } from './debt';
import { cardDebts } from './kinds/card';
import { loanDebts } from './kinds/loan';
import { overdraftDebts } from './kinds/overdraft';

export const monthlyCostOf = ({ balance, rate }: PayoffDebt) => percentOf(balance, rate);

/** The lira debts to banks, dearest first, and those of them that cost anything. */
export function rankDebts(book: BillBook, { accounts, today }: Debts, habit: CardHabit) {
  const all = orderBy(
    [
      ...accounts.card.flatMap((ledger) => cardDebts(book, ledger, habit)),
      ...accounts.loan.flatMap((repayment) => loanDebts(repayment, today)),
      ...accounts.overdraft.flatMap((usage) => overdraftDebts(usage, today)),
    ],
    [({ rate }) => Number(rate), 'balance'],
    ['desc', 'asc']
  );
  const costly = all.filter((debt) => monthlyCostOf(debt) > 0);
  return {
    all,
    costly,
    monthlyCost: sumBy(costly, monthlyCostOf),
    bearingInterest: sumBy(costly, ({ balance }) => balance),
  };
}
