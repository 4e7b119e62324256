// Interest that a payment recorded is a guess, so it counts only while the records bear it out.
import { clamp, partition, sortBy } from 'es-toolkit';
import type { CardSpend } from './records';
import { drawStatements, type DatedAccount } from './statements';

/** A row that an import matched to the bank's own line is no guess. */
export const isEstimatedInterest = ({ estimated, fingerprint }: CardSpend) =>
  Boolean(estimated) && !fingerprint;

/** Cuts each estimate down to what was paid over its statement and to the interest that it lacks. */
export function withStandingEstimates(account: DatedAccount) {
  const [estimates, spends] = partition(account.spends, isEstimatedInterest);
  const lapsedEstimates: CardSpend[] = [];
  for (const estimate of sortBy(estimates, ['date'])) {
    const period = account.calendar.periodOfCut(estimate.date);
    const { pastStatements } = drawStatements({ ...account, spends });
    const statement = pastStatements.find((each) => each.period === period);
    const paid = statement ? clamp(-statement.unpaid, 0, statement.unrecordedInterest) : 0;
    const amount = Math.min(paid, estimate.amount);
    if (statement && amount > 0) spends.push({ ...estimate, amount, date: statement.cutDate });
    else lapsedEstimates.push(estimate);
  }
  return { ...account, spends, lapsedEstimates };
}
