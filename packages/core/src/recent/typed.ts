import { spendKindOf, type CardSpend } from '../card';
import { foldText } from '../text';

interface Entered {
  id: string;
  updatedAt: string;
  date: string;
}

/** Bought, and typed in as it happened: not read from a document, and no plan found under way. */
export const isTypedPurchase = (spend: CardSpend) =>
  spendKindOf(spend) === 'purchase' && !spend.importBatchId && !spend.settledParts;

/** By when they were saved. What was saved together goes by date, and alike on every device. */
export function isLater(one: Entered, other: Entered) {
  if (one.updatedAt !== other.updatedAt) return one.updatedAt > other.updatedAt;
  return one.date === other.date ? one.id > other.id : one.date > other.date;
}

export const latestOf = <Record extends Entered>(records: readonly Record[]) =>
  records.reduce<Record | undefined>(
    (latest, record) => (latest && isLater(latest, record) ? latest : record),
    undefined
  );

/** The same for "Şok  market" and "sok market". */
export const wordingOf = (description: string) => foldText(description).trim().replace(/\s+/g, ' ');
