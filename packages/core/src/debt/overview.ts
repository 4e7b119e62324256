import { sumBy } from 'es-toolkit';
import type { Book } from '../book';
import type { Day } from '../calendar';
import { cardLedgers } from '../card';
import { loanRepayments } from '../loan';
import { Big, toDecimal, toLira, type Decimal, type Kurus } from '../money';
import { overdraftUsages } from '../overdraft';
import { duesOf } from './dues';

/** Everything owed on a day, and when it falls due. */
export function debtOverview(book: Book, today: Day) {
  const debts = {
    cards: cardLedgers(book, today),
    loans: loanRepayments(book),
    overdrafts: overdraftUsages(book, today),
  };
  const owed = {
    cards: sumBy(debts.cards, (card) => card.totalOwed),
    loans: sumBy(debts.loans, (loan) => loan.remainingPrincipal),
    overdrafts: sumBy(debts.overdrafts, (overdraft) => overdraft.used),
  };
  return {
    ...debts,
    count: debts.cards.length + debts.loans.length + debts.overdrafts.length,
    owed,
    totalOwed: owed.cards + owed.loans + owed.overdrafts,
    dues: duesOf(debts, today),
  };
}

export type DebtOverview = ReturnType<typeof debtOverview>;

/** Portfolio − total owed, in a currency worth `liraPerUnit`. Unknown while either is unknown. */
export const netWorth = (
  portfolioValueTry: Decimal | null,
  totalOwed: Kurus,
  liraPerUnit: Big.BigSource | null | undefined
): Decimal | null =>
  portfolioValueTry === null || !liraPerUnit
    ? null
    : toDecimal(new Big(portfolioValueTry).minus(toLira(totalOwed)).div(liraPerUnit));
