// A document's rows in the card's terms.
import { groupBy } from 'es-toolkit';
import type { CardSpend, Period } from '../card';
import type { CardRow } from '../document';
import { toKurus, type Kurus } from '../money';
import { merchantOf } from './fingerprint';
import type { Line } from './lines';
import { cardRowForm, cardRowValues } from './row-forms';

export interface BilledRow extends CardRow {
  /** Negative for a refund. */
  billed: Kurus;
  period: Period;
  merchant: string;
  /** The document bills the parts `from` to `part`. A row with no count is billed once. */
  plan?: { from: number; part: number; parts: number };
}

/** Within a kuruş a part, since banks differ on where the remainder goes. */
export const isSamePart = (a: Kurus, b: Kurus, parts: number) => Math.abs(a - b) <= parts;

export const isWholeOf = ({ billed, parts = 1 }: BilledRow, { amount }: CardSpend) =>
  Math.abs(amount - billed * parts) <= parts * (parts - 1);

/** Where a document bills several parts of one plan, the last of them stands for the plan. */
export function billedLines(
  lines: readonly Line<CardRow>[],
  periodOf: (row: CardRow) => Period
): Line<BilledRow>[] {
  const billed = lines.map(({ row, ...line }) => ({
    ...line,
    row: {
      ...row,
      billed: toKurus(row.kind === 'refund' ? -row.amount : row.amount),
      period: periodOf(row),
      merchant: merchantOf(row.description),
    },
  }));
  const purchaseOf = ({ row }: Line<BilledRow>) => [row.date, row.merchant, row.parts].join();
  const purchases = groupBy(billed, purchaseOf);

  return billed.map((line) => {
    const { row } = line;
    const { part = 1, parts = 1 } = row;
    if (!cardRowForm.safeParse(cardRowValues(row)).success) return { ...line, heldBack: 'faulty' };
    if (parts === 1 || row.kind === 'payment') return line;
    const listed = (purchases[purchaseOf(line)] ?? [])
      .filter((other) => isSamePart(other.row.billed, row.billed, parts))
      .map((other) => other.row.part ?? 1);
    return {
      ...line,
      row: { ...row, plan: { from: Math.min(...listed), part, parts } },
      duplicate: listed.includes(part + 1) && part < parts ? 'recorded' : undefined,
    };
  });
}
