// Units that come or go with no money paid. They count at their value on the day.
import { dayField, decimalField, optionalField } from '../../form';
import { NOTHING, UNKNOWN } from '../../money';
import type { Transaction } from '../records';
import { atDayRates, grossOf, ratedFields, type TransactionRules } from './rules';
import { acquiringAt, releasingAt } from './trades';

const dayValueOf = (transaction: Transaction) =>
  transaction.unitPrice ? atDayRates(grossOf(transaction), transaction) : UNKNOWN;

const valuedFields = (side: 'owned' | 'gift' | 'giveaway') => () =>
  ratedFields()
    .extend({
      quantity: decimalField(),
      dayValue: optionalField(decimalField()),
      valuedOn: optionalField(dayField()),
    })
    .transform(({ dayValue, ...rest }) => ({ ...rest, side, unitPrice: dayValue }));

export const owned: TransactionRules = {
  flow: 'in',
  price: 'dayValue',
  family: 'acquiring',
  fields: valuedFields('owned'),
  apply: acquiringAt(dayValueOf),
};

export const gift: TransactionRules = { ...owned, fields: valuedFields('gift') };

export const giveaway: TransactionRules = {
  flow: 'out',
  price: 'dayValue',
  family: 'parting',
  fields: valuedFields('giveaway'),
  apply: releasingAt(dayValueOf),
};

/** A gift stored as a purchase for nothing. It costs nothing until the user accepts its value. */
export const freeGift: TransactionRules = {
  flow: 'in',
  price: 'none',
  fields: () =>
    ratedFields()
      .extend({ quantity: decimalField() })
      .transform((fields) => ({ ...fields, side: 'buy' as const, unitPrice: '0' })),
  apply: acquiringAt(() => NOTHING),
};
