import type { z } from 'zod';
import type { Stored } from './fields';

export const ENTITIES = [
  'Holding',
  'Transaction',
  'Card',
  'CardSpend',
  'CardStatement',
  'Payment',
  'Loan',
  'Instalment',
  'LoanPrepayment',
  'Overdraft',
  'OverdraftDraw',
  'OverdraftInterest',
  'PersonDebt',
  'PersonRepayment',
  'Asset',
  'AssetEstimate',
  'Regular',
  'RegularChange',
  'MoneyInHand',
  'PriceAlert',
  'ImportBatch',
  'PortfolioSnapshot',
] as const;
export type Entity = (typeof ENTITIES)[number];

/** Each feature declares its own records into this, so that this folder imports no feature. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RecordSchemas {}

export type FieldsOf<E extends Entity> = z.infer<RecordSchemas[E]>;
export type RecordOf<E extends Entity> = Stored<RecordSchemas[E]>;

/** The records of these entities that are not deleted, in no particular order. */
export type Records<Entities extends Entity> = { readonly [E in Entities]: readonly RecordOf<E>[] };
