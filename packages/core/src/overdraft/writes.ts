import type { Day } from '../calendar';
import type { Kurus } from '../money';
import { put, remove, repeatableId, type Entity, type FieldsOf, type Write } from '../record';
import { movementsOf, type MovementEntry } from './entry';
import { overdraftInterest } from './interest';
import { isInterest, netDrawn, type Movement, type MovementKind } from './log';
import type { OverdraftUsage } from './usage';

const ENTITY_OF: Record<MovementKind, Entity> = {
  draw: 'OverdraftDraw',
  payment: 'Payment',
  interestPaid: 'OverdraftInterest',
  interestAdded: 'OverdraftInterest',
};

export function planMovement(overdraftId: string, movement: Movement): Write {
  const { id, kind, amount, date } = movement;
  if (isInterest(movement)) {
    const { statementDate, settles } = movement;
    const addedToBalance = kind === 'interestAdded';
    return put('OverdraftInterest', {
      id,
      overdraftId,
      amount,
      date,
      addedToBalance,
      statementDate,
      settles,
    });
  }
  return kind === 'draw'
    ? put('OverdraftDraw', { id, amount, date, overdraftId })
    : put('Payment', { id, amount, date, targetId: overdraftId, targetType: 'overdraft' });
}

export const planMovementRemoval = ({ kind, id }: Pick<Movement, 'kind' | 'id'>): Write =>
  remove(ENTITY_OF[kind], id);

/** An edited payment that has become interest alone leaves no payment behind. */
export function planEntry(entry: MovementEntry, usage: OverdraftUsage): Write[] {
  const lines = movementsOf(entry, usage);
  const writes = lines.map((line) => planMovement(usage.overdraft.id, line));
  return lines.some(({ id }) => id === entry.id) ? writes : [planMovementRemoval(entry), ...writes];
}

/**
 * The used balance is never stored: where the typed one differs from the log, a line is added.
 * A statement that passed before the overdraft was entered is logged as paid.
 */
export function planOverdraft(
  { used, ...overdraft }: FieldsOf<'Overdraft'> & { id: string; used: Kurus },
  movements: readonly Movement[],
  line: { id: string; date: Day },
  today = line.date
): Write[] {
  const gap = used - netDrawn(movements);
  const change: Movement = { ...line, kind: gap > 0 ? 'draw' : 'payment', amount: Math.abs(gap) };
  const { billed } = overdraftInterest(overdraft, [change], today);
  const passed: Movement = {
    ...billed,
    id: repeatableId('OverdraftInterest', line.id),
    kind: 'interestPaid',
    date: billed.statementDate,
    settles: true,
  };
  const lines = [change, passed].filter(({ amount }) => amount > 0);
  return [put('Overdraft', overdraft), ...lines.map((line) => planMovement(overdraft.id, line))];
}

export const planOverdraftRemoval = ({ overdraft, movements }: OverdraftUsage): Write[] => [
  remove('Overdraft', overdraft.id),
  ...movements.map(planMovementRemoval),
];
