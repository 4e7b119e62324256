import type { Currency } from '@kesedar/core/money';
import type { Valuation, ValuedHolding } from '@kesedar/core/portfolio';

export interface HoldingProps {
  valued: ValuedHolding;
  currency: Currency;
  rates: Valuation['rates'];
}
