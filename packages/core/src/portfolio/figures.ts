import {
  addOrUnknown,
  amountToDecimal,
  divide,
  fixedToDecimal,
  perCurrency,
  type Amount,
  type Amounts,
  type Currency,
} from '../money';

export type Sums = Record<'value' | 'cost' | 'unrealised' | 'realised' | 'today', Amounts>;

/** The part of some sums that a percentage is taken of. */
type Invested = () => Pick<Sums, 'cost' | 'unrealised'>;

export const percentOver = (part: Amount, whole: Amount) =>
  part === null || !whole ? null : fixedToDecimal(divide(part * 100n, whole));

/**
 * Sums in one currency as text, where `null` is unknown. Writing a figure out costs more than
 * computing it, and a screen shows few, so each is written only when it is read.
 */
export class Figures {
  constructor(
    private readonly sums: Sums,
    private readonly currency: Currency,
    private readonly invested: Invested
  ) {}

  get value() {
    return amountToDecimal(this.sums.value[this.currency]);
  }

  get cost() {
    return amountToDecimal(this.sums.cost[this.currency]);
  }

  /** Value − cost. */
  get unrealised() {
    return amountToDecimal(this.sums.unrealised[this.currency]);
  }

  /** Unrealised over cost. Lira cash is left out, and what cost nothing has none. */
  get percent() {
    const { unrealised, cost } = this.invested();
    return percentOver(unrealised[this.currency], cost[this.currency]);
  }

  get realised() {
    return amountToDecimal(this.sums.realised[this.currency]);
  }

  /** Unrealised + realised. */
  get total() {
    const { unrealised, realised } = this.sums;
    return amountToDecimal(addOrUnknown(unrealised[this.currency], realised[this.currency]));
  }

  get today() {
    return amountToDecimal(this.sums.today[this.currency]);
  }

  toJSON() {
    const { value, cost, unrealised, percent, realised, total, today } = this;
    return { value, cost, unrealised, percent, realised, total, today };
  }
}

export const figuresOf = (sums: Sums, invested: Invested) =>
  perCurrency((currency) => new Figures(sums, currency, invested));
