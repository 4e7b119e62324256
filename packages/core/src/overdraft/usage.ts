import { groupBy, orderBy, sortBy } from 'es-toolkit';
import type { Day } from '../calendar';
import type { Records } from '../record';
import { overdraftEstimate, overdraftInterest } from './interest';
import { netDrawn, type Movement } from './log';
import type { Overdraft } from './records';

export function overdraftUsage(overdraft: Overdraft, movements: Movement[], today: Day) {
  // Two devices can each record the same repayment before they sync.
  const used = Math.max(0, netDrawn(movements));
  const interest = overdraftInterest(overdraft, movements, today);
  return {
    overdraft,
    movements,
    used,
    available: Math.max(0, overdraft.limit - used),
    estimate: overdraftEstimate(overdraft, used, today),
    interest,
    /** The balance with all its interest to this day. */
    payoff: used + interest.billed.amount + interest.accrued,
  };
}

export type OverdraftUsage = ReturnType<typeof overdraftUsage>;

/** Every overdraft by name, each with its newest movement first. */
export function overdraftUsages(
  book: Records<'Overdraft' | 'OverdraftDraw' | 'OverdraftInterest' | 'Payment'>,
  today: Day
): OverdraftUsage[] {
  const draws = groupBy(book.OverdraftDraw, (draw) => draw.overdraftId);
  const interest = groupBy(book.OverdraftInterest, (line) => line.overdraftId);
  const payments = groupBy(book.Payment, (payment) => payment.targetId);
  return sortBy(book.Overdraft, ['bank', 'id']).map((overdraft) => {
    const movements = orderBy(
      [
        ...(draws[overdraft.id] ?? []).map((draw) => ({ ...draw, kind: 'draw' as const })),
        ...(payments[overdraft.id] ?? []).map((paid) => ({ ...paid, kind: 'payment' as const })),
        ...(interest[overdraft.id] ?? []).map(
          (line) =>
            ({ ...line, kind: line.addedToBalance ? 'interestAdded' : 'interestPaid' }) as const
        ),
      ],
      ['date', 'updatedAt'],
      ['desc']
    );
    return overdraftUsage(overdraft, movements, today);
  });
}
