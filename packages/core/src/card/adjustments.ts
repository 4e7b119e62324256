import { remove, repeatableId, type Payment, type Write } from '../record';
import { listedIn, movedToCut, partPeriod, paymentPeriod } from './billing';
import { findConversion } from './conversions';
import type { CardLedger } from './ledger';
import { isEstimatedInterest } from './paid-interest';
import type { CardSpend } from './records';

export type SpendAdjustment = 'moveOn' | 'moveBack' | 'closeEarly' | 'reopen';

/** The changes of billing that this spend allows today, each as the spend it would become. */
export function spendAdjustments(
  spend: CardSpend,
  { calendar, billing, openStatement }: CardLedger
) {
  const { period: open, cutDate } = openStatement;
  const first = partPeriod(spend, 1, calendar);
  const last = partPeriod(spend, spend.instalments, calendar);
  const allowed: { action: SpendAdjustment; spend: CardSpend }[] = [];
  const allow = (action: SpendAdjustment, change: Partial<CardSpend>) =>
    allowed.push({ action, spend: { ...spend, ...change } });
  if (isEstimatedInterest(spend) || billing.isReturned(spend)) return allowed;

  if (!spend.settledParts && !spend.wholeCut && !spend.lastCut && !spend.takesOver) {
    if (movedToCut(spend, calendar)) allow('moveBack', { firstCut: undefined });
    else allow('moveOn', { firstCut: calendar.cutDate(first + 1) });
  }
  if (spend.lastCut) allow('reopen', { lastCut: undefined });
  else if (spend.amount > 0 && last > Math.max(first, open)) {
    allow('closeEarly', { lastCut: cutDate, ...(first > open && { firstCut: cutDate }) });
  }
  return allowed;
}

/** Banks split a single purchase while it is on the open or the closed statement. */
export const canSplitSpend = (
  spend: CardSpend,
  { calendar, billing, closedStatement }: CardLedger
) =>
  spend.instalments === 1 &&
  spend.amount > 0 &&
  !spend.kind &&
  !spend.currency &&
  !spend.settledParts &&
  !spend.wholeCut &&
  !billing.isReturned(spend) &&
  partPeriod(spend, 1, calendar) >= closedStatement.period;

/** A purchase already billed stays on its statement, and its parts start on the open one. */
export function splitSpend(
  spend: CardSpend,
  instalments: number,
  { calendar, openStatement }: CardLedger
): CardSpend {
  const billedIn = partPeriod(spend, 1, calendar);
  const wholeCut = billedIn < openStatement.period ? calendar.cutDate(billedIn) : undefined;
  const firstCut = wholeCut ? openStatement.cutDate : spend.firstCut;
  return { ...spend, instalments, firstCut, wholeCut };
}

/** A spend goes with its refunds, and with the record that 1.0 kept of its split's charge. */
export function deleteSpend(spend: CardSpend, ledger: CardLedger): Write[] {
  const own = [spend.id, repeatableId('CardSpend', spend.id, 'split')];
  const spends = ledger.spends
    .filter(({ id, refundOf }) => own.includes(id) || refundOf === spend.id)
    .map(({ id }) => remove('CardSpend', id));
  const converted = findConversion(ledger, spend.id)?.payment;
  return converted ? [...spends, remove('Payment', converted.id)] : spends;
}

/** A payment of a cut date, as it would be on the other side of that cut. */
export function paymentAdjustment(payment: Payment, { calendar }: CardLedger) {
  const period = calendar.periodOf(payment.date);
  if (payment.date !== calendar.cutDate(period)) return undefined;
  return paymentPeriod(payment, calendar) === period
    ? ({ action: 'afterCut', payment: listedIn(payment, period + 1, calendar) } as const)
    : ({ action: 'beforeCut', payment: listedIn(payment, period, calendar) } as const);
}
