export { cardRowSchema, type CardReading, type CardRow } from './card-reading';
export {
  isLoss,
  type ForeignAmount,
  type LeftOut,
  type LeftOutReason,
  type ReadingField,
  type ReadingFields,
  type ReadingWarning,
} from './common';
export { exportedRowSchema, type ExportedRow, type ExportReading } from './export-reading';
export {
  checked,
  docTypeSchema,
  DOCUMENT_KINDS,
  documentReplySchema,
  isCardReading,
  isTradeReading,
  READING_VERSION,
  readingSchema,
  type DocType,
  type DocumentReply,
  type Reading,
  type ReadingOf,
} from './kinds';
export {
  DOCUMENT_MEDIA_TYPES,
  DOCUMENT_REFUSALS,
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_PAGES,
  MAX_SHEET_ROWS,
  type DocumentRefusal,
} from './limits';
export { loanRowSchema, type LoanReading, type LoanRow } from './loan-reading';
export {
  answersSchema,
  COLUMN_ROLES,
  COST_BASES,
  DATE_ORDERS,
  DECIMAL_MARKS,
  docTypeOfColumns,
  MAX_REMEMBERED_SHEETS,
  MAX_SHEET_COLUMNS,
  sheetColumnsSchema,
  type Answers,
  type ColumnRole,
  type CostBasis,
  type DateOrder,
  type DecimalMark,
  type Question,
  type SheetColumns,
  type UnplacedSheet,
} from './questions';
export { importBatchSchema, type ImportBatch } from './records';
export { billedAmount, gapToPrintedTotal, tradeAddsUp } from './sums';
export {
  holdingRowSchema,
  tradeEventSchema,
  tradeRowSchema,
  type Asset,
  type HoldingListReading,
  type HoldingRow,
  type TradeEvent,
  type TradeReading,
  type TradeRow,
} from './trade-reading';
