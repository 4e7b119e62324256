import { groupBy, orderBy, sortBy, sumBy } from 'es-toolkit';
import { addMonths, dayInMonth, daysBetween, monthOf, type Day } from '../calendar';
import { taxedInterest, type Kurus } from '../money';
import type { Records } from '../record';
import { INTEREST_TAXES, ruleOn } from '../regulation';
import type { Overdraft } from './records';

export const MOVEMENT_KINDS = ['payment', 'draw'] as const;

/** One line of an overdraft's log. */
export interface Movement {
  id: string;
  kind: (typeof MOVEMENT_KINDS)[number];
  amount: Kurus;
  date: Day;
}

export const netDrawn = (movements: readonly Pick<Movement, 'kind' | 'amount'>[]): Kurus =>
  sumBy(movements, ({ kind, amount }) => (kind === 'draw' ? amount : -amount));

/**
 * What `used` costs with taxes, by the day and over the period that ends on the next statement
 * day, or `periodsAhead` after it. A statement day still belongs to the period it ends.
 */
export function overdraftEstimate(
  { monthlyRate, statementDay }: Pick<Overdraft, 'monthlyRate' | 'statementDay'>,
  used: Kurus,
  today: Day,
  periodsAhead = 0
) {
  const statementIn = (months: number) =>
    dayInMonth(addMonths(monthOf(today), months), statementDay);
  const months = periodsAhead + (statementIn(0) < today ? 1 : 0);
  const statementDate = statementIn(months);
  const periodDays = daysBetween(statementIn(months - 1), statementDate);
  const interest = taxedInterest({ monthlyRate, ...ruleOn(INTEREST_TAXES, today) });
  return {
    statementDate,
    periodDays,
    daily: interest.estimateDays(used, 1),
    monthly: interest.estimateDays(used, periodDays),
  };
}

export type OverdraftEstimate = ReturnType<typeof overdraftEstimate>;

export function overdraftUsage(overdraft: Overdraft, movements: Movement[], today: Day) {
  // Two devices can each record the same repayment before they sync.
  const used = Math.max(0, netDrawn(movements));
  return {
    overdraft,
    movements,
    used,
    available: Math.max(0, overdraft.limit - used),
    estimate: overdraftEstimate(overdraft, used, today),
  };
}

export type OverdraftUsage = ReturnType<typeof overdraftUsage>;

/** Every overdraft by name, each with its newest movement first. */
export function overdraftUsages(
  book: Records<'Overdraft' | 'OverdraftDraw' | 'Payment'>,
  today: Day
): OverdraftUsage[] {
  const draws = groupBy(book.OverdraftDraw, (draw) => draw.overdraftId);
  const payments = groupBy(book.Payment, (payment) => payment.targetId);
  return sortBy(book.Overdraft, ['bank', 'id']).map((overdraft) => {
    const movements = orderBy(
      [
        ...(draws[overdraft.id] ?? []).map((draw) => ({ ...draw, kind: 'draw' as const })),
        ...(payments[overdraft.id] ?? []).map((paid) => ({ ...paid, kind: 'payment' as const })),
      ],
      ['date', 'updatedAt'],
      ['desc']
    );
    return overdraftUsage(overdraft, movements, today);
  });
}
