// What dealing at a quote costs or brings.
import Big from 'big.js';
import type { Quote } from '../api';
import type { Day } from '../calendar';
import { toDecimal, type Decimal } from '../money';
import { EXCHANGE_TAX, ruleOn } from '../regulation';
import { bankOf } from './instrument';

/** The user's side: a purchase is at the ask, plus tax at a bank, and a sale is at the bid. */
export function dealPrice(quote: Quote, side: 'buy' | 'sell', today: Day): Decimal {
  if (side === 'sell') return toDecimal(quote.bid);
  const tax = bankOf(quote.instrumentId) ? ruleOn(EXCHANGE_TAX, today).rate : 0;
  return toDecimal(new Big(tax).div(100).plus(1).times(quote.ask));
}

export const moneyFor = (quantity: Decimal, price: Decimal) =>
  toDecimal(new Big(quantity).times(price), 2);

/** Cut down, so that the money is always enough for the quantity. */
export const quantityFor = (money: Decimal, price: Decimal) =>
  toDecimal(new Big(money).div(price).round(4, Big.roundDown));
