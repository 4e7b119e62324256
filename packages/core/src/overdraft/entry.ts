// How what the user enters becomes lines of the log.
import type { Day } from '../calendar';
import { percentOf } from '../money';
import { repeatableId } from '../record';
import { overdraftInterest } from './interest';
import { isInterest, overpaidBy, type InterestLine, type LogLine, type Movement } from './log';
import { overdraftUsage, type OverdraftUsage } from './usage';

/** A new line or an edited one. Interest may name the statement it is for. */
export type MovementEntry = LogLine & { id: string; statementDate?: Day };

/** Paying this share of an estimate is taken for paying the bank's figure. */
const NEAR_ENOUGH_PERCENT = 90;

const othersThan = (id: string, { movements }: OverdraftUsage) =>
  movements.filter((movement) => movement.id !== id);

/** The interest as it stood on the entry's day, before the entry. */
export const interestBefore = ({ id, date }: MovementEntry, usage: OverdraftUsage) =>
  overdraftInterest(usage.overdraft, othersThan(id, usage), date);

/** What passes the balance pays the last statement's interest, then the running period's. */
function paymentLines(entry: MovementEntry, usage: OverdraftUsage): Movement[] {
  const { id, amount, date } = entry;
  const excess = Math.min(amount, overpaidBy(usage.movements, [...othersThan(id, usage), entry]));
  const { billed, accrued, running } = interestBefore(entry, usage);
  const interestLine = (statementDate: Day, owed: number, amount: number): InterestLine => {
    const lineId = repeatableId('OverdraftInterest', id, statementDate);
    const earlier = usage.movements.find((movement) => movement.id === lineId)?.amount ?? 0;
    return {
      id: lineId,
      kind: 'interestPaid',
      amount: amount > 0 ? earlier + amount : 0,
      date,
      statementDate,
      settles: date >= statementDate && amount >= percentOf(owed, NEAR_ENOUGH_PERCENT),
    };
  };
  const onBilled = Math.min(excess, billed.amount);
  const lines: Movement[] = [
    { id, kind: 'payment', amount: amount - excess, date },
    interestLine(billed.statementDate, billed.amount, onBilled),
    interestLine(running.statementDate, accrued, excess - onBilled),
  ];
  return lines.filter((line) => line.amount > 0);
}

function statementDateOf(entry: MovementEntry, usage: OverdraftUsage): Day {
  const edited = usage.movements.filter(isInterest).find(({ id }) => id === entry.id);
  const { billed, running } = interestBefore(entry, usage);
  return (edited ?? entry).statementDate ?? (billed.amount > 0 ? billed : running).statementDate;
}

export function movementsOf(entry: MovementEntry, usage: OverdraftUsage): Movement[] {
  const { id, kind, amount, date } = entry;
  if (kind === 'draw') return [{ id, kind, amount, date }];
  if (kind === 'payment') return paymentLines(entry, usage);
  const statementDate = statementDateOf(entry, usage);
  return [{ id, kind, amount, date, statementDate, settles: date >= statementDate }];
}

export const usageAfter = (entry: MovementEntry, usage: OverdraftUsage, today: Day) =>
  overdraftUsage(
    usage.overdraft,
    [...othersThan(entry.id, usage), ...movementsOf(entry, usage)],
    today
  );

/** Why a line cannot be deleted, as a field's message. */
export const removalFault = ({ id }: Movement, usage: OverdraftUsage) =>
  overpaidBy(usage.movements, othersThan(id, usage)) > 0
    ? 'overdrafts:errors.alreadyRepaid'
    : undefined;
