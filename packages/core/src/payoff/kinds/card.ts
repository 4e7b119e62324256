import { sumBy } from 'es-toolkit';
import {
  bearsInterest,
  cardInterestTier,
  firstStatementAhead,
  monthlyRateOf,
  periodTotals,
  principalOf,
  statementAfter,
  type CardHabit,
  type CardLedger,
  type CardSpend,
  type Charge,
  type Period,
} from '../../card';
import type { Day } from '../../calendar';
import { expectedSpending, type BillBook } from '../../forecast';
import { rateWithTaxes, type Kurus } from '../../money';
import { INTEREST_TAXES, ruleOn } from '../../regulation';
import { NOTHING_PAID, type PayoffDebt, type Repaying } from '../debt';

const taxedRate = (day: Day, monthlyRate = '0') =>
  rateWithTaxes({ monthlyRate, ...ruleOn(INTEREST_TAXES, day) });

/** Only a statement's own debt takes more, so an interest-free part is never paid early. */
function repayStatements(
  ledger: CardLedger,
  habit: CardHabit,
  added: (period: Period) => Kurus,
  billsIn: (period: Period) => Kurus
): Repaying {
  const lastPeriod = ledger.closedStatement.period + ledger.comingStatements.length;
  let statement = firstStatementAhead(ledger, billsIn(ledger.closedStatement.period));
  // What is carried has had its day, and is asked for again with the next statement.
  let paid = ledger.status === 'carried' || statement.left === 0 ? 0 : undefined;
  let { interest } = statement;
  const planParts = periodTotals();
  // Money paid to close a plan goes to the oldest debt first, and as much of the plan is billed next.
  let displaced = 0;
  function payStatement(most: Kurus) {
    const amount = Math.min(most, statement.left - (paid ?? 0));
    paid = (paid ?? 0) + amount;
    return amount;
  }
  return {
    plans: {
      billed: ({ period, amount }) => planParts.add(period, amount),
      closed(amount) {
        displaced += payStatement(amount);
      },
    },
    nextDate() {
      if (paid === undefined) return statement.dueDate;
      const goesOn = paid < statement.left || statement.period < lastPeriod;
      return goesOn ? ledger.calendar.dueDate(statement.period + 1) : undefined;
    },
    payNext() {
      if (paid !== undefined) {
        // The rate goes by the whole statement, the plans' parts included.
        const whole = { ...statement, amount: statement.amount + planParts.of(statement.period) };
        statement = statementAfter(
          ledger,
          whole,
          paid,
          (period) => added(period) + billsIn(period) + displaced
        );
        displaced = 0;
        interest += statement.interest;
      }
      paid = habit === 'full' ? statement.left : statement.minimum;
      const cost = interest;
      interest = 0;
      return { amount: paid, cost, bills: billsIn(statement.period) };
    },
    payMore(most) {
      const onStatement = payStatement(most);
      const ahead = Math.min(most - onStatement, displaced);
      displaced -= ahead;
      return { amount: onStatement + ahead, cost: 0 };
    },
  };
}

/** Closing a plan spares the interest of every part but the one already running. */
function closing(parts: readonly Charge[]) {
  const cost = parts[0]?.interest ?? 0;
  return { amount: sumBy(parts, principalOf) + cost, cost };
}

function financedPlan(
  { card, calendar }: CardLedger,
  spend: CardSpend,
  parts: Charge[]
): PayoffDebt {
  const toClose = closing(parts).amount;
  return {
    id: spend.id,
    kind: 'card',
    accountId: card.id,
    name: spend.description ? `${card.name} · ${spend.description}` : card.name,
    balance: sumBy(parts, principalOf),
    rate: taxedRate(spend.date, monthlyRateOf(spend)),
    toClose,
    wholeOnly: true,
    savedBy: () => sumBy(parts, ({ amount }) => amount) - toClose,
    start(runOf) {
      const left = [...parts];
      return {
        nextDate: () => left[0] && calendar.dueDate(left[0].period),
        payNext() {
          if (left[0]) runOf(card.id)?.plans?.billed(left[0]);
          return closing(left.splice(0, 1));
        },
        payMore(most) {
          const { amount } = closing(left);
          if (most < amount) return NOTHING_PAID;
          runOf(card.id)?.plans?.closed(amount);
          return closing(left.splice(0));
        },
      };
    },
  };
}

/** It bears interest already, so it is taken to be paid by its minimums. */
export const isCarrying = ({ status, carriedOver, toPay }: CardLedger) =>
  status === 'carried' || status === 'overdue' || (carriedOver > 0 && toPay.length === 1);

/** A card's statements, and each plan on it that bears interest of its own. */
export function cardDebts(book: BillBook, ledger: CardLedger, usualHabit: CardHabit): PayoffDebt[] {
  const { card, billing, closed, billedInterest, closedStatement, openStatement, today } = ledger;
  if (ledger.totalOwed === 0) return [];

  const apart = periodTotals();
  const plans = ledger.spends.filter(bearsInterest).flatMap((spend) => {
    const parts = billing
      .chargesOf(spend)
      .filter(({ period, part }) => period >= openStatement.period && typeof part === 'number');
    for (const { period, amount } of parts) apart.add(period, -amount);
    return parts.length > 0 ? financedPlan(ledger, spend, parts) : [];
  });

  const habit = isCarrying(ledger) ? 'minimum' : usualHabit;
  const balance = closed || Math.max(0, openStatement.amount + apart.of(openStatement.period));
  const tier = cardInterestTier(closed ? closedStatement : openStatement);
  // Bills on later statements would be new borrowing, and are taken to be paid as they come.
  const bills = expectedSpending(book, ledger, openStatement.cutDate);
  const statements: PayoffDebt = {
    id: card.id,
    kind: 'card',
    accountId: card.id,
    name: card.name,
    balance,
    rate: habit === 'full' ? '0' : taxedRate(today, tier?.contractual),
    toClose: balance + billedInterest,
    start: () => repayStatements(ledger, habit, apart.of, bills.of),
  };
  return [statements, ...plans];
}
