// Reads one row of a table as a dividend, a bonus issue or a split.
import { tradeAddsUp, tradeEventSchema, type TradeEvent } from '@kesedar/core/document';
import { toDecimal } from '@kesedar/core/money';
import { sumBy } from 'es-toolkit';
import { isFromPicture } from '../doubt';
import { piecesFor, type Row } from '../layout/rows';
import { numberOf, readsTwoWays, type PrintedTrade } from './numbers';
import { printedIn } from './printed';
import { unbilledRates } from './rates';
import { subjectOf, type ListContext } from './row';
import type { TradeKey } from './words';

export interface FoundEvent {
  event: TradeEvent;
  doubtful: boolean;
  currencyUnsure?: boolean;
}

const MOST_PER_SHARE = 100;

function dividendOf(printed: PrintedTrade, isGross: boolean, { decimalMark }: ListContext) {
  const [quantity, unitPrice, amount, total] = [
    printed.quantity,
    printed.unitPrice,
    printed.amount,
    printed.total,
  ].map((figure) => numberOf(figure, decimalMark));
  const tax = sumBy(printed.fees, (figure) => numberOf(figure, decimalMark) ?? 0);
  const gives = (gross: number) =>
    quantity && unitPrice ? tradeAddsUp({ quantity, unitPrice, amount: gross }) : undefined;

  if (total)
    return { net: total, doubtful: Math.abs((amount || total + tax) - tax - total) > 0.015 };
  // With no quantity, a price can only be the whole sum.
  if (!amount)
    return {
      net: (quantity || 1) * (unitPrice ?? 0) - tax,
      doubtful: !quantity && (unitPrice ?? 0) < MOST_PER_SHARE,
    };
  if (gives(amount + tax)) return { net: amount, doubtful: false };
  // Beside a tax, only its heading or quantity × price tells whether an amount is before or after it.
  return { net: amount - tax, doubtful: !(gives(amount) ?? (isGross || tax === 0)) };
}

const PERCENT = /% ?(\d[\d,]*)|(\d[\d,]*) ?%/;
const RATIO = /(?<![\d:])(?=1\D|\d\d?\D{1,5}1(?!\d))([1-9]\d?)(?::|[ -]for[ -])([1-9]\d?)(?![\d:])/;

export function readEvent(
  row: Row<TradeKey>,
  kind: TradeEvent['kind'],
  context: ListContext
): FoundEvent | undefined {
  const { plainest } = printedIn(row, context.table, false);
  const isOpen = Object.values(plainest)
    .flat()
    .some((figure) => readsTwoWays(figure, context));
  function found(terms: object, doubtful: boolean) {
    const { data: event } = tradeEventSchema.safeParse({ ...subjectOf(row, context), ...terms });
    return event && { event, doubtful: doubtful || isOpen || isFromPicture(row) };
  }
  if (kind === 'dividend') {
    const isGross = piecesFor(row.lines, 'amount').some(({ heading }) =>
      /brut|gross/.test(heading)
    );
    const { net, doubtful } = dividendOf(plainest, isGross, context);
    const isTakenBack = (plainest.total ?? plainest.amount)?.sign === 'minus';
    const mayBeGross = !plainest.total && unbilledRates(row).length > 0;
    return found(
      { kind, amount: Number(toDecimal(net, 2)) },
      doubtful || isTakenBack || mayBeGross
    );
  }
  const [factor, divisor] =
    (kind === 'split' && RATIO.exec(row.folded)?.slice(1).map(Number)) || [];
  // "1:10" is a split in Türkiye, and a reverse split in America.
  if (factor && divisor)
    return found(
      { kind, factor: Math.max(factor, divisor), divisor: Math.min(factor, divisor) },
      factor < divisor || /\bters\b|reverse/.test(row.folded)
    );
  const quantity = numberOf(plainest.quantity, context.decimalMark);
  // A split's quantity may be the units added, the units afterwards or the ratio.
  if (quantity)
    return found(
      { kind: 'bonus', quantity },
      kind === 'split' || plainest.quantity?.sign === 'minus'
    );
  const percent = Number(PERCENT.exec(row.folded)?.slice(1).join('').replace(',', '.'));
  return found({ kind: 'split', factor: 100 + percent, divisor: 100 }, false);
}
