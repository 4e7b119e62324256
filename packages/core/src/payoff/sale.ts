// Selling a holding to pay a debt.
import { unitOf } from '../market';
import {
  divide,
  fixedToDecimal,
  multiply,
  ONE,
  parseFixed,
  percentOf,
  toDecimal,
  toKurus,
  type Fixed,
  type Kurus,
} from '../money';
import {
  isEquityHeavy,
  isQuoted,
  withholdingOnPart,
  type NameOf,
  type ValuedHolding,
} from '../portfolio';
import type { PayoffDebt } from './debt';

/** Coins, shares and fund units are sold whole. */
const SOLD_IN_HUNDREDTHS: readonly string[] = ['gram', 'ounce', 'money'];

export const canBeSold = ({ holding, position, sums }: ValuedHolding) =>
  isQuoted(holding) && position.quantity > 0n && (sums.value.TRY ?? 0n) > 0n;

/** The fewest steps that are enough, or all that is held. */
function fewestUnits(held: Fixed, step: Fixed, isEnough: (units: Fixed) => boolean) {
  let [low, high] = [0n, held / step + 1n];
  while (high - low > 1n) {
    const middle = (low + high) / 2n;
    [low, high] = isEnough(middle * step) ? [low, middle] : [middle, high];
  }
  return high * step < held ? high * step : held;
}

export function saleForDebt(
  { holding, position, sums }: ValuedHolding,
  debt: PayoffDebt,
  nameOf: NameOf
) {
  const bid = divide(sums.value.TRY ?? 0n, position.quantity);
  const isTaxed = position.rules.withholding && !isEquityHeavy(holding, nameOf);
  const inKurus = (amount: Fixed): Kurus => toKurus(fixedToDecimal(amount));
  function proceeds(units: Fixed, price = bid) {
    const lots = isTaxed ? position.lots : [];
    const withheld = inKurus(withholdingOnPart(lots, units, price)?.amount ?? 0n);
    return { withheld, net: inKurus(multiply(units, price)) - withheld };
  }

  const step = SOLD_IN_HUNDREDTHS.includes(unitOf(holding.instrumentId)) ? ONE / 100n : ONE;
  const units = fewestUnits(
    position.quantity,
    step,
    (units) => proceeds(units).net >= debt.toClose
  );
  const { net, withheld } = proceeds(units);
  const closes = net >= debt.toClose;
  const paid = closes ? debt.toClose : debt.wholeOnly ? 0 : net;

  // Tax takes a share of any further rise, so a fund has to outrun the debt's rate.
  const rate = Number(debt.rate);
  const keptOfRise = proceeds(units, bid + multiply(bid, parseFixed(debt.rate)) / 100n).net - net;
  const outrun = isTaxed && keptOfRise > 0 ? (net * rate) / 100 / keptOfRise : 1;
  return {
    units: fixedToDecimal(units),
    net,
    withheld,
    closes,
    paid,
    stillOwed: debt.toClose - paid,
    savedMonthly: percentOf(Math.min(paid, debt.balance), debt.rate),
    savedInAll: paid > 0 ? debt.savedBy?.(paid) : undefined,
    /** The monthly rise, as a percentage, at which keeping it and selling it come out alike. */
    breakEven: toDecimal(rate * outrun, 2),
  };
}
