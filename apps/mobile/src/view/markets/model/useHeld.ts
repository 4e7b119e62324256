import { instrumentOf, isSecurity } from '@kesedar/core/market';
import { uniq } from 'es-toolkit';
import { usePositions } from '~/entity/holding';

export const SECURITY_KINDS = ['stock', 'fund'] as const;
export type SecurityKind = (typeof SECURITY_KINDS)[number];

export const ofKind = (ids: readonly string[], kind: SecurityKind) =>
  ids.filter((id) => isSecurity(id) && instrumentOf(id).kind === kind);

/** The instruments that the user holds, each once. */
export function useHeld() {
  const open = usePositions().filter(({ quantity }) => quantity > 0n);
  return uniq(open.map(({ holding }) => holding.instrumentId)).sort();
}
