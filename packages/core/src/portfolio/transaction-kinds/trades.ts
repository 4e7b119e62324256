import { z } from 'zod';
import { decimalField, optionalField } from '../../form';
import { NOTHING, subtractAmounts, type Amounts, type Fixed } from '../../money';
import type { Ledger } from '../ledger';
import type { Transaction } from '../records';
import { atDayRates, feeOf, grossOf, ratedFields, unitsOf, type TransactionRules } from './rules';

type Pricing = (transaction: Transaction, units: Fixed) => Amounts;

export const acquiringAt = (costOf: Pricing) => (transaction: Transaction, ledger: Ledger) => {
  const units = unitsOf(transaction);
  const cost = costOf(transaction, units);
  ledger.acquire(transaction, units, cost);
  ledger.record(transaction, subtractAmounts(NOTHING, cost));
};

export const releasingAt = (proceedsOf: Pricing) => (transaction: Transaction, ledger: Ledger) => {
  const units = unitsOf(transaction);
  const proceeds = proceedsOf(transaction, units);
  ledger.record(transaction, proceeds, subtractAmounts(proceeds, ledger.release(units)));
};

const tradeFields = (side: 'buy' | 'sell') => () =>
  ratedFields()
    .extend({
      quantity: decimalField(),
      pricedBy: z.enum(['unitPrice', 'total']),
      price: decimalField(),
      fee: optionalField(decimalField({ allowZero: true, decimals: 2 })),
    })
    .transform(({ pricedBy, price, ...rest }) => ({ ...rest, side, [pricedBy]: price }));

export const buy: TransactionRules = {
  flow: 'in',
  price: 'paid',
  family: 'acquiring',
  fields: tradeFields('buy'),
  apply: acquiringAt((trade, units) => atDayRates(grossOf(trade, units) + feeOf(trade), trade)),
};

export const sell: TransactionRules = {
  flow: 'out',
  price: 'paid',
  family: 'parting',
  fields: tradeFields('sell'),
  apply: releasingAt((trade, units) => atDayRates(grossOf(trade, units) - feeOf(trade), trade)),
};
