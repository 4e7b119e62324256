// What dealing at a quote costs or brings.
import type { Quote } from '../api';
import type { Day } from '../calendar';
import { decimalField, optionalField } from '../form';
import { Big, toDecimal, type Decimal } from '../money';
import { EXCHANGE_TAX, ruleOn } from '../regulation';
import { bankOf } from './instrument';

/** The user's side: a purchase is at the ask, plus tax at a bank, and a sale is at the bid. */
export function dealPrice(quote: Quote, side: 'buy' | 'sell', today: Day): Decimal {
  if (side === 'sell') return toDecimal(quote.bid);
  const tax = bankOf(quote.instrumentId) ? ruleOn(EXCHANGE_TAX, today).rate : 0;
  return toDecimal(new Big(tax).div(100).plus(1).times(quote.ask));
}

/** The percentage lost by buying, tax included, and selling straight back. */
export function spreadOf(quote: Quote, today: Day): Decimal {
  const cost = new Big(dealPrice(quote, 'buy', today));
  return toDecimal(cost.minus(quote.bid).times(100).div(cost));
}

/** What was typed into one of the converter's two fields. */
export interface Conversion {
  field: 'quantity' | 'amount';
  text: string;
}

const typedNumber = optionalField(decimalField({ allowZero: true }));

/** Fills the other field. A quantity is cut down, so that the amount is always enough for it. */
export function convertTyped({ field, text }: Conversion, price: Decimal) {
  const { data, error } = typedNumber.safeParse(text);
  const converted = {
    quantity: data ? toDecimal(new Big(data).div(price).round(4, Big.roundDown)) : '',
    amount: data ? new Big(data).times(price).toFixed(2, Big.roundHalfUp) : '',
  };
  return { values: { ...converted, [field]: text }, fault: error?.issues[0]?.message };
}
