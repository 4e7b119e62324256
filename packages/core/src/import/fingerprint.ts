import type { LoanRow } from '../document';
import { foldText } from '../text';
import type { AssetRow } from './asset-rows';
import type { ListedCardRow } from './foreign-rows';

export type DocumentRow = ListedCardRow | AssetRow | LoanRow;

export const merchantOf = (description: string) => foldText(description).replace(/[^a-z0-9]/g, '');

function identityOf(row: DocumentRow) {
  if ('no' in row) return [row.dueDate, row.amount, row.no];
  const { date, amount } = row;
  if ('exported' in row && row.exported) {
    const { holding, terms } = row.exported;
    return [date, ...Object.values(holding), terms.side, row.quantity, row.unitPrice, amount];
  }
  if ('symbol' in row) return [date, amount, row.symbol || row.name, row.side, row.quantity];
  // Every part of a plan is the same purchase. Without a count, each part stands alone.
  const plan = row.parts ?? -(row.part ?? 0);
  return [
    date,
    `${amount}${row.currency ?? ''}`,
    merchantOf(row.description),
    row.kind === 'refund',
    plan,
  ];
}

/** The text to hash for each row. Identical rows are numbered, so two equal purchases stay two. */
export function fingerprintTexts(rows: readonly DocumentRow[], cardId = '') {
  const seen = new Map<string, number>();
  return rows.map((row) => {
    const text = [cardId, ...identityOf(row)].join('|');
    const occurrence = (seen.get(text) ?? 0) + 1;
    seen.set(text, occurrence);
    return `${text}|${occurrence}`;
  });
}
