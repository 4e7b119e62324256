// Settles what the printed numbers of one trade mean.
import { tradeAddsUp, type DecimalMark, type TradeRow } from '@kesedar/core/document';
import { Big, toDecimal, type Decimal } from '@kesedar/core/money';
import { isNotNil } from 'es-toolkit';
import { meaningWith, type Figure } from '../layout/figures';
import type { Style } from '../layout/style';

export interface PrintedTrade {
  quantity?: Figure;
  unitPrice?: Figure;
  amount?: Figure;
  /** The amount after fees. */
  total?: Figure;
  fees: Figure[];
}

type Triple = Record<'quantity' | 'unitPrice' | 'amount', Decimal>;

/** Any two of the three give the other. */
function complete({ quantity, unitPrice, amount }: Partial<Triple>): Triple[] {
  if (quantity && unitPrice) {
    return [
      { quantity, unitPrice, amount: amount ?? toDecimal(new Big(quantity).times(unitPrice), 2) },
    ];
  }
  if (!amount) return [];
  const per = (divisor: Decimal) => toDecimal(new Big(amount).div(divisor), 6);
  if (quantity) return [{ quantity, unitPrice: per(quantity), amount }];
  return unitPrice ? [{ quantity: per(unitPrice), unitPrice, amount }] : [];
}

type Meanings = (figure: Figure) => Decimal[];

const largestFirst: Meanings = ({ meanings }) => meanings.toSorted((one, other) => +other - +one);

/** Every trade that the figures can stand for. A printed amount may be before or after fees. */
function* readingsOf(printed: PrintedTrade, isBuy: boolean, count: Meanings, money: Meanings) {
  const positive = (read: Meanings, figure?: Figure) =>
    figure ? read(figure).filter((meaning) => Number(meaning) > 0) : [];
  const orUnknown = (meanings: Decimal[]) => (meanings.length > 0 ? meanings : [undefined]);

  const fee = printed.fees.reduce((sum, figure) => sum.plus(money(figure)[0] ?? 0), new Big(0));
  const beforeFee = (total: Decimal) => toDecimal(fee.times(isBuy ? -1 : 1).plus(total));
  const [gross, net] = [positive(money, printed.amount), positive(money, printed.total)];
  const lessFees = printed.fees.length > 0 ? [...net, ...gross].map(beforeFee) : [];
  for (const amount of orUnknown([...gross, ...lessFees, ...net]))
    for (const quantity of orUnknown(positive(count, printed.quantity)))
      for (const unitPrice of orUnknown(positive(count, printed.unitPrice)))
        for (const triple of complete({ quantity, unitPrice, amount }))
          yield { fee, net, isChecked: Boolean(amount && quantity && unitPrice), ...triple };
}

/**
 * A row in one style comes first, the document's before the other. Some banks mix the two in a row;
 * money then has no third decimal, so of two meanings the larger comes first.
 */
function* inEveryStyle(printed: PrintedTrade, isBuy: boolean, usual: DecimalMark) {
  const { fees, ...others } = printed;
  const figures = [...Object.values(others), ...fees].filter((figure) => figure !== undefined);
  const isCheckable = printed.quantity && printed.unitPrice && (printed.amount ?? printed.total);
  for (const mark of isCheckable ? ([usual, usual === ',' ? '.' : ','] as const) : [usual]) {
    const read: Meanings = (figure) => [meaningWith(figure, mark)].filter(isNotNil);
    if (figures.every((figure) => meaningWith(figure, mark)))
      yield* readingsOf(printed, isBuy, read, read);
  }
  yield* readingsOf(
    printed,
    isBuy,
    ({ meanings }) => (usual === '.' ? meanings.toReversed() : meanings),
    largestFirst
  );
}

/** Picks the reading under which quantity × price is the amount, or else the document's usual one. */
export function settleNumbers(printed: PrintedTrade, isBuy: boolean, usual: DecimalMark) {
  let chosen;
  let addsUp = false;
  for (const reading of inEveryStyle(printed, isBuy, usual)) {
    addsUp = reading.isChecked && tradeAddsUp(reading);
    if (addsUp || !chosen) chosen = reading;
    if (addsUp || !reading.isChecked) break;
  }
  if (!chosen) return undefined;
  const [amount = 0, fee = 0] = [chosen.amount, chosen.fee].map((money) =>
    Number(toDecimal(money, 2))
  );
  const charged = chosen.net.map((total) => Math.abs(Number(total) - amount));
  return {
    numbers: {
      quantity: Number(chosen.quantity),
      unitPrice: Number(chosen.unitPrice),
      amount,
      fee: printed.fees.length > 0 ? fee : undefined,
    },
    isChecked: chosen.isChecked,
    addsUp,
    /** The fees do not lead from the amount to the printed total. */
    feeIsOff:
      printed.amount !== undefined &&
      charged.length > 0 &&
      charged.every((gap) => Math.abs(gap - fee) > 0.015),
  };
}

/** Like `1.000` in a document whose style does not say whether that is one or a thousand. */
export const readsTwoWays = (figure: Figure | undefined, { looseMarks }: Style) =>
  figure !== undefined &&
  figure.meanings.length > 1 &&
  looseMarks.some((mark) => figure.digits.includes(mark));

/** More than any commission and its taxes. */
export const MOST_FEE_SHARE = 0.05;

/** Whether the figures stand just as well for another trade than the one that was read. */
export function hasRivalReading(printed: PrintedTrade, read: TradeRow, style: Style) {
  const isOpen = (figure?: Figure) => readsTwoWays(figure, style);
  const { quantity, unitPrice, amount, total, fees } = printed;
  const mayBeFee = (meaning: Decimal) =>
    Number(meaning) <= Math.max(read.fee ?? 0, MOST_FEE_SHARE * read.amount);
  if (!total && fees.some((fee) => isOpen(fee) && fee.meanings.every(mayBeFee))) return true;
  if (![quantity, unitPrice, amount, total].some(isOpen)) return false;

  const meanings: Meanings = (figure) => {
    const usual = isOpen(figure) ? undefined : meaningWith(figure, style.decimalMark);
    return usual ? [usual] : figure.meanings;
  };
  const money: Meanings = (figure) =>
    isOpen(figure) ? largestFirst(figure).slice(0, 1) : meanings(figure);
  return [...readingsOf(printed, read.side === 'buy', meanings, money)].some(
    (rival) =>
      (Number(rival.quantity) !== read.quantity || Number(rival.unitPrice) !== read.unitPrice) &&
      (!rival.isChecked || tradeAddsUp(rival))
  );
}

/** A figure that nothing checks is read in the document's style. */
export const numberOf = (figure: Figure | undefined, usual: DecimalMark) =>
  figure && Number(meaningWith(figure, usual) ?? figure.meanings[0]);

/** With no columns to go by: the last quantity, price and amount, in that order, that multiply out. */
export function findProduct(figures: readonly Figure[]): PrintedTrade | undefined {
  const last = figures.slice(-8).toReversed();
  const triples = last.flatMap((amount, index) =>
    last
      .slice(index + 1)
      .flatMap((unitPrice, offset) =>
        last
          .slice(index + offset + 2)
          .map((quantity) => ({ quantity, unitPrice, amount, fees: [] }))
      )
  );
  return triples.find((triple) => settleNumbers(triple, true, ',')?.addsUp);
}
