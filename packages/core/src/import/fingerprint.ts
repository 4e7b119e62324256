import type { CardRow, TradeRow } from '../document';
import { foldText } from '../text';

export type DocumentRow = CardRow | TradeRow;

export const merchantOf = (description: string) => foldText(description).replace(/[^a-z0-9]/g, '');

function identityOf(row: DocumentRow) {
  if ('symbol' in row) return [row.symbol, row.side, row.quantity];
  // Every part of a plan is the same purchase. Without a count, each part stands alone.
  return [merchantOf(row.description), row.kind === 'refund', row.parts ?? -(row.part ?? 0)];
}

/** The text to hash for each row. Identical rows are numbered, so two equal purchases stay two. */
export function fingerprintTexts(rows: readonly DocumentRow[], cardId = '') {
  const seen = new Map<string, number>();
  return rows.map((row) => {
    const text = [cardId, row.date, row.amount, ...identityOf(row)].join('|');
    const occurrence = (seen.get(text) ?? 0) + 1;
    seen.set(text, occurrence);
    return `${text}|${occurrence}`;
  });
}
