import type { Day } from '../calendar';
import { Ledger, type Step } from './ledger';
import type { Transaction } from './records';
import { withoutRepeats } from './same-event';
import { transactionRulesOf } from './transaction-kinds';

export type Replay = Readonly<
  Pick<Ledger, 'steps' | 'splits' | 'lots' | 'quantity' | 'cost' | 'realised' | 'oversold'>
>;

const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/**
 * A split takes effect before the market opens. On `firstDay` there is nothing from the night
 * before to split, so one recorded there can only mean the units entered ahead of it.
 */
export const byReplayOrder = (a: Transaction, b: Transaction, firstDay?: Day) =>
  compareText(a.date, b.date) ||
  (a.date !== firstDay && Number(b.side === 'split') - Number(a.side === 'split')) ||
  a.entryOrder - b.entryOrder ||
  compareText(a.id, b.id);

/** Runs the transactions of one holding, or of all that transfers link, and gives each by its id. */
export function replay(transactions: readonly Transaction[]): ReadonlyMap<string, Replay> {
  const ledgers = new Map<string, Ledger>();
  function ledgerOf(holdingId: string) {
    let ledger = ledgers.get(holdingId);
    if (!ledger) ledgers.set(holdingId, (ledger = new Ledger()));
    return ledger;
  }
  const firstDay = transactions.reduce((first, { date }) => (date < first ? date : first), '9999');
  const ordered = withoutRepeats(transactions).sort((a, b) => byReplayOrder(a, b, firstDay));
  for (const transaction of ordered)
    transactionRulesOf(transaction).apply(transaction, ledgerOf(transaction.holdingId), ledgerOf);
  for (const ledger of ledgers.values()) ledger.settleLots();
  return ledgers;
}

/** What was held when the day before ended. */
export const heldOvernight = (steps: readonly Step[], day: Day) =>
  steps.findLast(({ transaction }) => transaction.date < day)?.quantity ?? 0n;
