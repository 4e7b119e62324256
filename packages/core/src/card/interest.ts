import { clamp } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import { daysBetween, type Day } from '../calendar';
import { taxedInterest, type Decimal, type InterestRates, type Kurus } from '../money';
import { CARD_INTEREST, CARD_TIERS, INTEREST_TAXES, ruleOn } from '../regulation';
import type { CutStatement, StatementSummary } from './statements';

interface Carrying {
  closed: Kurus;
  minimumLeft: Kurus;
  closedStatement: Pick<CutStatement, 'cutDate' | 'payBy' | 'amount'> & Partial<CutStatement>;
  openStatement: Pick<StatementSummary, 'cutDate'>;
}

/** A bank may charge less than the estimate, so the minimum counts as met without it. */
export const minimumLeftAfter = (paid: Kurus, { minimum, sureMinimum }: CutStatement) =>
  paid < sureMinimum ? minimum - paid : 0;

/** The highest rates that a statement of this size may bear, and the day they date from. */
export function cardInterestTier({
  cutDate,
  amount,
}: Pick<StatementSummary, 'cutDate' | 'amount'>) {
  const { tiers, from } = ruleOn(CARD_INTEREST, cutDate);
  const passed = ruleOn(CARD_TIERS, cutDate).upToDebts.filter((end) => amount > end);
  const tier = tiers[passed.length];
  return tier && { contractual: tier.contractual, late: tier.late, from };
}

/** Statement after statement bears the same rates. */
const ratesOf = memoizeOne((monthlyRate: Decimal, taxes: Omit<InterestRates, 'monthlyRate'>) =>
  taxedInterest({ monthlyRate, ...taxes })
);

/**
 * What the next statement would add, at the legal ceiling, if only this much more were paid.
 * The unpaid part accrues from cut to cut; an unpaid minimum bears the late rate once it is late.
 */
export function estimateCardInterest(ledger: Carrying, paying: Kurus) {
  const { closed, minimumLeft, closedStatement, openStatement } = ledger;
  const { cutDate, payBy, amount, unrecordedInterest = 0 } = closedStatement;
  const tier = cardInterestTier({ cutDate, amount: amount + unrecordedInterest });
  if (!tier || paying >= closed) return undefined;

  const unpaid = closed + unrecordedInterest - paying;
  const belowMinimum = Math.max(0, minimumLeft - paying);
  const days = daysBetween(cutDate, openStatement.cutDate);
  const lateDays = clamp(daysBetween(payBy, openStatement.cutDate), 0, days);
  const rates = ratesOf(tier.contractual, ruleOn(INTEREST_TAXES, cutDate));
  const { interest, kkdf, bsmv } = rates.billDays(
    { balance: unpaid, days: days - lateDays },
    { balance: unpaid - belowMinimum, days: lateDays },
    { balance: belowMinimum, days: lateDays, monthlyRate: tier.late }
  );
  const taxes = kkdf + bsmv;
  const total = interest + taxes;
  return {
    unpaid,
    belowMinimum,
    monthlyRate: tier.contractual,
    from: tier.from,
    days,
    interest,
    taxes,
    total,
  };
}

/** The interest on the statement after this one: what this one lacks, and that on what it left. */
export function interestCarriedTo(cutDate: Day, before: CutStatement): Kurus {
  if (before.unpaid <= 0) return 0;
  const atThatCut = {
    closed: before.unpaid,
    minimumLeft: Math.min(minimumLeftAfter(before.paid, before), before.unpaid),
    closedStatement: before,
    openStatement: { cutDate },
  };
  const accrued = before.payBy < cutDate ? estimateCardInterest(atThatCut, 0)?.total : 0;
  return before.unrecordedInterest + (accrued ?? 0);
}
