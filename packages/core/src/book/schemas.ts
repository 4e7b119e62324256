import { cardSchema, cardSpendSchema, cardStatementSchema } from '../card';
import { importBatchSchema } from '../document';
import { instalmentSchema, loanSchema } from '../loan';
import { overdraftDrawSchema, overdraftSchema } from '../overdraft';
import { holdingSchema, portfolioSnapshotSchema, transactionSchema } from '../portfolio';
import { paymentSchema, type RecordSchemas } from '../record';

export const RECORD_SCHEMAS: RecordSchemas = {
  Holding: holdingSchema,
  Transaction: transactionSchema,
  Card: cardSchema,
  CardSpend: cardSpendSchema,
  CardStatement: cardStatementSchema,
  Payment: paymentSchema,
  Loan: loanSchema,
  Instalment: instalmentSchema,
  Overdraft: overdraftSchema,
  OverdraftDraw: overdraftDrawSchema,
  ImportBatch: importBatchSchema,
  PortfolioSnapshot: portfolioSnapshotSchema,
};
