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
export * from './kinds';
export * from './limits';
export { loanRowSchema, type LoanReading, type LoanRow } from './loan-reading';
export * from './questions';
export * from './records';
export * from './sums';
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
