import { clamp } from 'es-toolkit';
import { daysBetween } from '../calendar';
import { taxedInterest, type Kurus } from '../money';
import { CARD_INTEREST, CARD_TIERS, INTEREST_TAXES, ruleOn } from '../regulation';
import type { DatedAccount, Statements, StatementSummary } from './statements';

interface Carrying {
  closed: Kurus;
  minimumLeft: Kurus;
  closedStatement: Pick<StatementSummary, 'cutDate' | 'payBy' | 'amount'>;
  openStatement: Pick<StatementSummary, 'cutDate'>;
}

/** The highest rates that a statement of this size may bear, and the day they date from. */
export function cardInterestTier({
  cutDate,
  amount,
}: Pick<StatementSummary, 'cutDate' | 'amount'>) {
  const { tiers, from } = ruleOn(CARD_INTEREST, cutDate);
  const passed = ruleOn(CARD_TIERS, cutDate).upToDebts.filter((end) => amount > end);
  const tier = tiers[passed.length];
  return tier && { ...tier, from };
}

/**
 * What the next statement would add, at the legal ceiling, if only this much more were paid.
 * The unpaid part accrues from cut to cut; an unpaid minimum bears the late rate once it is late.
 */
export function estimateCardInterest(ledger: Carrying, paying: Kurus) {
  const { closed, minimumLeft, closedStatement, openStatement } = ledger;
  const { cutDate, payBy } = closedStatement;
  const tier = cardInterestTier(closedStatement);
  const unpaid = closed - paying;
  if (!tier || unpaid <= 0) return undefined;

  const belowMinimum = Math.max(0, minimumLeft - paying);
  const days = daysBetween(cutDate, openStatement.cutDate);
  const lateDays = clamp(daysBetween(payBy, openStatement.cutDate), 0, days);
  const rates = { monthlyRate: tier.contractual, ...ruleOn(INTEREST_TAXES, cutDate) };
  const { interest, kkdf, bsmv } = taxedInterest(rates).billDays(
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

/** The interest that the bank will have put on the closed statement, while no record holds it. */
export function unrecordedInterest(ledger: DatedAccount & Statements) {
  const { currency, spends, pastStatements, closedStatement } = ledger;
  const before = pastStatements[pastStatements.length - 2];
  if (currency || closedStatement.printed || !before || before.payBy >= closedStatement.cutDate)
    return undefined;
  if (spends.some(({ kind, date }) => kind === 'interest' && date > before.payBy)) return undefined;
  const atThatCut = {
    closed: before.unpaid,
    minimumLeft: clamp(before.minimum - before.paid, 0, before.unpaid),
    closedStatement: before,
    openStatement: closedStatement,
  };
  return estimateCardInterest(atThatCut, 0)?.total || undefined;
}
