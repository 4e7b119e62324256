// The kinds of document, and the reply of POST /documents.
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import {
  midPeriodFaults,
  midPeriodReadingSchema,
  statementFaults,
  statementReadingSchema,
} from './card-reading';
import { isLoss, type ReadingWarning } from './common';
import { exportReadingSchema } from './export-reading';
import { loanFaults, loanReadingSchema } from './loan-reading';
import { unplacedSheetSchema } from './questions';
import {
  holdingListReadingSchema,
  receiptReadingSchema,
  tradeFaults,
  tradeListReadingSchema,
} from './trade-reading';

export const readingSchema = z.discriminatedUnion('docType', [
  statementReadingSchema,
  midPeriodReadingSchema,
  tradeListReadingSchema,
  receiptReadingSchema,
  holdingListReadingSchema,
  loanReadingSchema,
  exportReadingSchema,
]);
export type Reading = z.infer<typeof readingSchema>;
export type DocType = Reading['docType'];
export type ReadingOf<Type extends DocType> = Extract<Reading, { docType: Type }>;

export const docTypeSchema = z.enum(readingSchema.options.map(({ shape }) => shape.docType.value));

/** The `version` that a client sends to get every kind. Without it, the reply suits release 1.0. */
export const READING_VERSION = 2;

export const documentReplySchema = z.discriminatedUnion('docType', [
  ...readingSchema.options,
  unplacedSheetSchema,
]);
export type DocumentReply = z.infer<typeof documentReplySchema>;

interface DocumentKind<Type extends DocType> {
  schema: z.ZodType<ReadingOf<Type>>;
  /** What its rows are. Kinds with the same rows are previewed and applied alike. */
  rows: 'card' | 'trade' | 'holding' | 'loan' | 'record';
  /** Where a reading contradicts itself or lacks something, whoever made it. */
  faults: (reading: ReadingOf<Type>) => Iterable<ReadingWarning>;
}
type DocumentKinds = { [Type in DocType]: DocumentKind<Type> };

export const DOCUMENT_KINDS = {
  cardStatement: { schema: statementReadingSchema, rows: 'card', faults: statementFaults },
  midPeriod: { schema: midPeriodReadingSchema, rows: 'card', faults: midPeriodFaults },
  fundTx: { schema: tradeListReadingSchema, rows: 'trade', faults: tradeFaults },
  metalReceipt: { schema: receiptReadingSchema, rows: 'trade', faults: tradeFaults },
  holdingList: { schema: holdingListReadingSchema, rows: 'holding', faults: () => [] },
  loanPlan: { schema: loanReadingSchema, rows: 'loan', faults: loanFaults },
  ownExport: { schema: exportReadingSchema, rows: 'record', faults: () => [] },
} as const satisfies DocumentKinds;

type Rows = DocumentKind<DocType>['rows'];
type ReadingWith<Wanted extends Rows> = z.infer<
  Extract<(typeof DOCUMENT_KINDS)[DocType], { rows: Wanted }>['schema']
>;

const hasRows =
  <Wanted extends Rows>(rows: Wanted) =>
  (reading: { docType: DocType }): reading is ReadingWith<Wanted> =>
    DOCUMENT_KINDS[reading.docType].rows === rows;

export const isCardReading = hasRows('card');
export const isTradeReading = hasRows('trade');

function faultsOf<Type extends DocType>(docType: Type, reading: ReadingOf<Type>) {
  const kinds: DocumentKinds = DOCUMENT_KINDS;
  return kinds[docType].faults(reading);
}

/** The reading with the warnings of its kind's checks added. */
export function checked<Checked extends Reading>(reading: Checked): Checked {
  const count = reading.leftOut?.filter(isLoss).length;
  const skipped: ReadingWarning[] = count ? [{ code: 'rows_skipped', count }] : [];
  const warnings = uniqBy(
    [...reading.warnings, ...skipped, ...faultsOf<DocType>(reading.docType, reading)],
    ({ code, field, row, event }) => [code, field, row, event].join()
  );
  return { ...reading, warnings };
}
