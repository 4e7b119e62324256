import type { Kurus } from '../money';
import { repeatableId } from '../record';
import { movedToCut, partPeriod } from './billing';
import type { CardLedger } from './ledger';
import type { CardSpend } from './records';

export type SpendAdjustment = 'moveOn' | 'moveBack' | 'closeEarly' | 'reopen';

/** The changes of billing that this spend allows today, each as the spend it would become. */
export function spendAdjustments(spend: CardSpend, { calendar, openStatement }: CardLedger) {
  const open = openStatement.period;
  const first = partPeriod(spend, 1, calendar);
  const last = partPeriod(spend, spend.instalments, calendar);
  const allowed: { action: SpendAdjustment; spend: CardSpend }[] = [];
  const allow = (action: SpendAdjustment, change: Partial<CardSpend>) =>
    allowed.push({ action, spend: { ...spend, ...change } });

  if (!spend.settledParts && !spend.wholeCut && !spend.lastCut) {
    if (movedToCut(spend, calendar)) allow('moveBack', { firstCut: undefined });
    else allow('moveOn', { firstCut: calendar.cutDate(first + 1) });
  }
  if (spend.lastCut) allow('reopen', { lastCut: undefined });
  else if (spend.amount > 0 && last > Math.max(first, open)) {
    allow('closeEarly', { lastCut: openStatement.cutDate });
  }
  return allowed;
}

/** Banks split a single purchase while it is on the open or the closed statement. */
export const canSplitSpend = (spend: CardSpend, { calendar, closedStatement }: CardLedger) =>
  spend.instalments === 1 &&
  spend.amount > 0 &&
  !spend.kind &&
  !spend.settledParts &&
  !spend.wholeCut &&
  partPeriod(spend, 1, calendar) >= closedStatement.period;

/** The purchase in parts, then what the bank charges for that, in as many parts. */
export function splitSpend(
  spend: CardSpend,
  { instalments, cost = 0 }: { instalments: number; cost?: Kurus },
  { calendar, openStatement, today }: CardLedger
): CardSpend[] {
  const billedIn = partPeriod(spend, 1, calendar);
  const wholeCut = billedIn < openStatement.period ? calendar.cutDate(billedIn) : undefined;
  const firstCut = wholeCut ? openStatement.cutDate : spend.firstCut;
  const plan = { ...spend, instalments, firstCut, wholeCut };
  if (cost === 0) return [plan];
  const { cardId, description, updatedAt } = spend;
  const id = repeatableId('CardSpend', spend.id, 'split');
  const terms = { amount: cost, date: today, instalments, firstCut };
  return [plan, { id, updatedAt, cardId, description, kind: 'interest', ...terms }];
}
