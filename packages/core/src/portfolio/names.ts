// What the records' schemas and a valuation share. A valuation loads no schema.
export const HOLDING_TYPES = [
  'gold-physical',
  'gold-digital',
  'silver-physical',
  'silver-digital',
  'stock',
  'us-stock',
  'fund',
  'deposit',
  'cash',
] as const;
export type HoldingType = (typeof HOLDING_TYPES)[number];

export const TRANSACTION_KINDS = [
  'buy',
  'sell',
  'owned',
  'gift',
  'freeGift',
  'giveaway',
  'transfer',
  'dividend',
  'bonus',
  'split',
  'open',
  'renew',
  'close',
] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export const MAX_TERM_DAYS = 3660;
