// A commission or tax that is given as a rate, with no amount.
import type { DecimalMark, TradeRow } from '@kesedar/core/document';
import { Big } from '@kesedar/core/money';
import { partition } from 'es-toolkit';
import { leadingFigure } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import type { Cell } from '../layout/lines';
import { pattern } from '../layout/phrases';
import { piecesFor, type Row } from '../layout/rows';
import type { TradeKey } from './words';

const RATE_UNIT = /%|‰|yuzde|binde|bps/;
const WHOLES = [
  [/yuz ?binde/, 100_000],
  [/on ?binde|bps/, 10_000],
  [/binde|‰/, 1000],
  [/%|yuzde/, 100],
] as const;
const TAX = /bsmv|kmv|kdv|stopaj|vergi|tax/;
const COMMISSION_RATE = pattern()`(?:komisyon|kurtaj|commission)(?:[^\d\n]{0,20}(?:${RATE_UNIT}\W{0,4}[0.,]*[1-9]|[0.,]*[1-9][\d.,]* ?${RATE_UNIT})| (?:orani|rate)\W{1,4}[0.,]*[1-9])`;

/** A sheet stores 0.2% as 0.002, and no commission is as much as a hundredth. */
const FRACTIONS_BELOW = 0.01;

/** One number, with the sign or word of a rate. */
export const isRate = (folded: string) =>
  RATE_UNIT.test(folded) && /^\D*\d[\d.,]*\D*$/.test(folded);

/** "Komisyon (%)" heads rates, and "BSMV (%5)" amounts. */
export const headsRates = ({ folded }: Pick<Cell, 'folded'>) =>
  RATE_UNIT.test(folded) && !/\d/.test(folded);

/** As in "Komisyon oranı: binde 2". */
export const namesCommissionRate = (folded: string) => COMMISSION_RATE.test(folded);

/** The row's rates that have no amount of their kind beside them. */
export function unbilledRates({ lines }: Row<TradeKey>) {
  const [rates, amounts] = partition(
    piecesFor(lines, 'fee', 'feeRate'),
    ({ role, folded }) => role === 'feeRate' || isRate(folded)
  );
  const isBilled = (isTax: boolean) =>
    amounts.some(({ text, heading }) => /\d/.test(text) && TAX.test(heading) === isTax);
  return rates.filter(({ text, heading }) => /[1-9]/.test(text) && !isBilled(TAX.test(heading)));
}

const wholeIn = (folded: string) => WHOLES.find(([unit]) => unit.test(folded))?.[1];

function shareOf({ folded, heading }: { folded: string; heading: string }) {
  const rate = Number(/\d*[.,]?\d+/.exec(folded)?.[0].replace(',', '.'));
  const mayBeFraction = rate < FRACTIONS_BELOW;
  const whole = wholeIn(folded) ?? (mayBeFraction ? undefined : wholeIn(heading));
  const likeliest = mayBeFraction ? 1 : rate < 1 ? 100 : 1000;
  return { share: new Big(rate).div(whole ?? likeliest), isGuessed: !whole };
}

/** The fees that a row's rates come to. A tax falls on the gain or on the commission, so it is only doubted. */
export function feesByRate(
  row: Row<TradeKey>,
  { side, quantity, unitPrice }: Pick<TradeRow, 'side' | 'quantity' | 'unitPrice'>,
  { table, decimalMark }: { table: Table<TradeKey>; decimalMark: DecimalMark }
) {
  if (!table.positioned || unbilledRates(row).length === 0)
    return {
      fees: [],
      doubtful: !table.positioned && hasColumn(table, 'feeRate') && !hasColumn(table, 'fee'),
    };
  const [taxes, commissions] = partition(
    unbilledRates(row).filter(({ heading }) => side === 'sell' || !heading.includes('stopaj')),
    ({ heading }) => TAX.test(heading)
  );
  const shares = commissions.map(shareOf);
  const feeAt = (share: Big) => share.times(quantity).times(unitPrice).toFixed(2, Big.roundHalfUp);
  return {
    fees: shares.flatMap(
      ({ share }) => leadingFigure(feeAt(share).replace('.', decimalMark)) ?? []
    ),
    doubtful: taxes.length > 0 || shares.some(({ isGuessed }) => isGuessed),
  };
}
