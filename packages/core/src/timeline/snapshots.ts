// A snapshot keeps a finished day's value for when the server no longer has that day's prices.
import { toDecimal, type Decimal } from '../money';
import { repeatableId } from '../record/fields';
import { put, type Write } from '../record/write';
import { portfolioSnapshotSchema, type PortfolioSnapshot, type TimelinePoint } from './records';

/** A later or back-dated trade changes the cost, which retires the snapshot without a write. */
export const stillHolds = (snapshot: PortfolioSnapshot, liraCost: Decimal | null) =>
  liraCost !== null && snapshot.costTry === toDecimal(liraCost, 2);

/**
 * Records a fully priced day, in lira, once. Devices may differ by a kuruş on its value but never
 * on its cost, so only the cost decides, and they do not overwrite each other.
 */
export function planSnapshot(
  snapshots: readonly PortfolioSnapshot[],
  { day, value, cost, estimated }: TimelinePoint
): Write[] {
  if (estimated || value === null || cost === null || value === '0') return [];
  if (snapshots.some((snapshot) => snapshot.date === day && stillHolds(snapshot, cost))) return [];
  const fields = { date: day, valueTry: toDecimal(value, 2), costTry: toDecimal(cost, 2) };
  if (!portfolioSnapshotSchema.safeParse(fields).success) return [];
  return [put('PortfolioSnapshot', { ...fields, id: repeatableId('PortfolioSnapshot', day) })];
}
