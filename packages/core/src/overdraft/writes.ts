import type { Day } from '../calendar';
import type { Kurus } from '../money';
import { put, remove, type FieldsOf, type Write } from '../record';
import { netDrawn, type Movement, type OverdraftUsage } from './usage';

export const planMovement = (overdraftId: string, { kind, ...movement }: Movement): Write =>
  kind === 'draw'
    ? put('OverdraftDraw', { ...movement, overdraftId })
    : put('Payment', { ...movement, targetId: overdraftId, targetType: 'overdraft' });

export const planMovementRemoval = ({ kind, id }: Movement): Write =>
  remove(kind === 'draw' ? 'OverdraftDraw' : 'Payment', id);

/** The used balance is never stored: where the typed one differs from the log, a line is added. */
export function planOverdraft(
  { used, ...overdraft }: FieldsOf<'Overdraft'> & { id: string; used: Kurus },
  movements: readonly Movement[],
  line: { id: string; date: Day }
): Write[] {
  const gap = used - netDrawn(movements);
  const kind = gap > 0 ? 'draw' : 'payment';
  return [
    put('Overdraft', overdraft),
    ...(gap === 0 ? [] : [planMovement(overdraft.id, { ...line, kind, amount: Math.abs(gap) })]),
  ];
}

export const planOverdraftRemoval = ({ overdraft, movements }: OverdraftUsage): Write[] => [
  remove('Overdraft', overdraft.id),
  ...movements.map(planMovementRemoval),
];
