// Confirms a reading as a user who changes nothing in its preview would.
import { hash } from 'node:crypto';
import { applyVersions, stampWrites, type Book } from '@kesedar/core/book';
import type { Day } from '@kesedar/core/calendar';
import type { Card } from '@kesedar/core/card';
import type { CardReading, CardRow, Reading } from '@kesedar/core/document';
import {
  effectiveWrites,
  fingerprintTexts,
  IMPORT_KINDS,
  linesOfReading,
  planBatch,
  statementFiguresForm,
  statementFiguresValues,
  type DocumentRow,
  type ImportContext,
  type ImportPlan,
  type Line,
  type PlanAnswers,
} from '@kesedar/core/import';
import type { RecordVersion, Write } from '@kesedar/core/record';

export function linesOf<Row extends DocumentRow>(reading: Reading, today: Day, cardId?: string) {
  const lines = linesOfReading(reading, today);
  const rows = lines.map(({ row }) => row);
  return fingerprintTexts(rows, cardId).map(
    (text, index) => ({ ...lines[index], fingerprint: hash('sha256', text) }) as Line<Row>
  );
}

/** Checks and stamps the writes as a device does. */
export function written(book: Book, writes: readonly Write[], now: number) {
  const stored = [...new Set(writes.map(({ entity }) => entity))].flatMap((entity) =>
    book[entity].map(({ id, updatedAt, ...data }): RecordVersion => ({
      entity,
      id,
      updatedAt,
      deleted: false,
      data,
    }))
  );
  const { versions, changes } = stampWrites(writes, stored, now);
  return { book: applyVersions(book, versions), changes };
}

export function confirm<Plan extends ImportPlan>(
  before: Book,
  { docType }: Reading,
  today: Day,
  planOf: (context: ImportContext) => Plan
) {
  const [id, now] = [`batch ${before.ImportBatch.length}`, Date.parse(`${today}T12:00`)];
  const plan = planOf({ batchId: id, now });
  const { book, changes } = written(before, effectiveWrites(before, plan.writes), now);
  const entry = changes.length > 0 ? [planBatch(book, { ...plan, id, docType }, changes, now)] : [];
  return { ...plan, changes, book: written(book, entry, now).book };
}

export function confirmStatement(
  book: Book,
  reading: CardReading,
  today: Day,
  answers?: PlanAnswers
) {
  const card = book.Card[0] as Card;
  const form = statementFiguresForm(today, reading.fields, card);
  const figures = form.parse(statementFiguresValues(reading.fields));
  const lines = linesOf<CardRow>(reading, today, card.id);
  return confirm(book, reading, today, (context) =>
    IMPORT_KINDS.cardStatement.plan(book, { reading, card, figures, lines, answers }, context)
  );
}
