// Whether two entries are one bonus issue or one dividend. People and sources date them differently.
import { daysBetween } from '../calendar';
import type { Transaction, TransactionTerms } from './records';

/** A capital increase is registered up to 15 days after the price changes. */
const SPLIT_DAYS = 20;
/** Someone who notices a bonus issue late types it with that day's date. */
const EQUAL_SPLIT_DAYS = 90;
/** A dividend reaches the account days or weeks after the shares go without it. */
const DIVIDEND_DAYS = { before: 7, after: 21 };

const ratioOf = ({ factor = '1', divisor = '1' }: TransactionTerms) =>
  Number(factor) / Number(divisor);

const haveOneRatio = (a: TransactionTerms, b: TransactionTerms) =>
  Math.abs(ratioOf(a) / ratioOf(b) - 1) < 0.001;

export function isSameEvent(recorded: TransactionTerms, found: TransactionTerms) {
  if (recorded.side !== found.side) return false;
  if (recorded.actionId === found.actionId) return true;
  const late = daysBetween(found.date, recorded.date);
  if (found.side === 'split')
    return haveOneRatio(recorded, found)
      ? Math.abs(late) <= (recorded.actionId ? SPLIT_DAYS : EQUAL_SPLIT_DAYS)
      : !recorded.actionId && Math.abs(late) <= SPLIT_DAYS;
  return !recorded.actionId && late >= -DIVIDEND_DAYS.before && late <= DIVIDEND_DAYS.after;
}

/** What was found for the user gives way to their own entry of it, and never counts twice. */
export function withoutRepeats(transactions: readonly Transaction[]) {
  const outranks = (other: Transaction, found: Transaction) =>
    other.holdingId === found.holdingId &&
    (!other.actionId || other.id < found.id) &&
    isSameEvent(other, found);
  return transactions.filter(
    (one) => !one.actionId || !transactions.some((other) => outranks(other, one))
  );
}
