import { priceAlertSchema } from '../alert';
import { assetEstimateSchema, assetSchema } from '../asset';
import { cardSchema, cardSpendSchema, cardStatementSchema } from '../card';
import { importBatchSchema } from '../document';
import { instalmentSchema, loanPrepaymentSchema, loanSchema } from '../loan';
import { overdraftDrawSchema, overdraftInterestSchema, overdraftSchema } from '../overdraft';
import { personDebtSchema, personRepaymentSchema } from '../person';
import { holdingSchema, portfolioSnapshotSchema, transactionSchema } from '../portfolio';
import { paymentSchema, type Entity, type FieldsOf, type RecordSchemas } from '../record';
import { moneyInHandSchema, regularChangeSchema, regularSchema } from '../regular';

/** Each on demand, so that saving one kind of record does not build the schemas of all. */
export const RECORD_SCHEMAS: { [E in Entity]: () => RecordSchemas[E] } = {
  Holding: () => holdingSchema,
  Transaction: () => transactionSchema,
  Card: () => cardSchema,
  CardSpend: () => cardSpendSchema,
  CardStatement: () => cardStatementSchema,
  Payment: () => paymentSchema,
  Loan: () => loanSchema,
  Instalment: () => instalmentSchema,
  LoanPrepayment: () => loanPrepaymentSchema,
  Overdraft: () => overdraftSchema,
  OverdraftDraw: () => overdraftDrawSchema,
  OverdraftInterest: () => overdraftInterestSchema,
  PersonDebt: () => personDebtSchema,
  PersonRepayment: () => personRepaymentSchema,
  Asset: () => assetSchema,
  AssetEstimate: () => assetEstimateSchema,
  Regular: () => regularSchema,
  RegularChange: () => regularChangeSchema,
  MoneyInHand: () => moneyInHandSchema,
  PriceAlert: () => priceAlertSchema,
  ImportBatch: () => importBatchSchema,
  PortfolioSnapshot: () => portfolioSnapshotSchema,
};

/** The fields that hold the id of a record without which this one is shown nowhere. */
export const PARENT_FIELDS: { [E in Entity]: readonly (keyof FieldsOf<E>)[] } = {
  Holding: [],
  Transaction: ['holdingId', 'toHoldingId'],
  Card: [],
  CardSpend: ['cardId'],
  CardStatement: ['cardId'],
  Payment: ['targetId'],
  Loan: [],
  Instalment: ['parentId'],
  LoanPrepayment: ['loanId'],
  Overdraft: [],
  OverdraftDraw: ['overdraftId'],
  OverdraftInterest: ['overdraftId'],
  PersonDebt: [],
  PersonRepayment: ['debtId'],
  Asset: [],
  AssetEstimate: ['assetId'],
  Regular: [],
  RegularChange: ['regularId'],
  MoneyInHand: [],
  PriceAlert: [],
  ImportBatch: [],
  PortfolioSnapshot: [],
};
