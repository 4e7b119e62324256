// One trade told in labels and values: a gold or silver receipt, or a fund's.
import { tradeRowSchema } from '@kesedar/core/document';
import { unitOf } from '@kesedar/core/market';
import { partition, uniq, uniqBy } from 'es-toolkit';
import { isUnclear } from '../doubt';
import { findDates, leadingDate, toDay } from '../layout/dates';
import { findFigures, GRAMS, leadingFigure, LIRA } from '../layout/figures';
import { findLabelled, valuesOf, type Labelled } from '../layout/labels';
import { unwrap, type Cell, type Line } from '../layout/lines';
import type { Source } from '../source';
import { securityInText } from './assets';
import {
  gramsNamedIn,
  isMetal,
  metalAsset,
  metalIn,
  metalsIn,
  namesUnlistedSize,
  piecesIn,
} from './metals';
import { settleNumbers, type PrintedTrade } from './numbers';
import { namesCommissionRate } from './rates';
import type { FoundTrade } from './row';
import { sideFromBankWording, sideIn, tradeTerms, type TradeKey } from './words';

type Labels = Labelled<TradeKey>[];

const MAX_RECEIPT_LINES = 120;

const textOf = (cells: readonly Cell[]) => cells.map(({ folded }) => folded).join('\n');

/** A heading that names both sides, or the name of a rate, says nothing of this trade. */
const sideWordsOf = (cells: readonly Cell[]) =>
  textOf(cells).replace(/ali[sm] ?[/-]? ?sati[sm]|(?:alis|satis) (?:kuru|fiyati)/g, '');

const figuresOf = (labels: Labels, key: TradeKey) =>
  valuesOf(labels, key, ({ folded }, { label, unit }) => {
    const figure = leadingFigure(folded);
    return figure && !leadingDate(folded)
      ? { ...figure, label, unit: figure.unit ?? unit }
      : undefined;
  });

function printedOn(labels: Labels, text: string, unit?: string): PrintedTrade {
  const money = (key: TradeKey) => figuresOf(labels, key).filter(({ unit }) => unit !== GRAMS);
  const inGrams = [...figuresOf(labels, 'amount'), ...findFigures(text)].find(
    ({ unit }) => unit === GRAMS
  );
  const counts = figuresOf(labels, 'quantity').filter((count) => (count.unit ?? GRAMS) === GRAMS);
  const [weights, pieces] = partition(
    counts,
    (count) => count.unit === GRAMS || /^(?:gram|agirlik)/.test(count.label)
  );
  const counted = findFigures(text).find(({ end }) => text.startsWith(' adet', end));
  return {
    // A coin's receipt may give its weight too, and a bracelet's its count.
    quantity:
      unit === 'piece'
        ? (pieces[0] ?? counted)
        : (weights[0] ?? (counted && inGrams) ?? pieces[0] ?? inGrams),
    unitPrice: figuresOf(labels, 'unitPrice')[0],
    amount: money('amount').find(({ label }) => label.startsWith('tl')) ?? money('amount')[0],
    total: money('total')[0],
    fees: uniqBy(money('fee'), ({ digits }) => digits),
  };
}

/** "Alış" may be the bank's word or the customer's, so what happened to the money counts first. */
function sideOn(labels: Labels, lines: readonly Line[], { amount, total }: PrintedTrade) {
  const account = (key: TradeKey, whenMetal: string, whenLira: string) =>
    valuesOf(labels, key, ({ folded }, { unit }) => {
      if (metalIn(folded) || unit === GRAMS) return whenMetal;
      return unit === LIRA || /\b(?:tl|try)\b/.test(folded) ? whenLira : undefined;
    });
  const isTaxed = figuresOf(labels, 'fee').some(
    ({ label, digits }) => /^(?:bsmv|kmv|kambiyo)/.test(label) && /[1-9]/.test(digits)
  );
  const addedByFees = Number(total?.meanings[0]) - Number(amount?.meanings[0]);
  const facts = [
    ...account('debited', 'sell', 'buy'),
    ...account('credited', 'buy', 'sell'),
    sideFromBankWording(sideWordsOf(lines)),
    addedByFees ? (addedByFees > 0 ? 'buy' : 'sell') : undefined,
    isTaxed ? 'buy' : undefined,
  ].filter((side) => side !== undefined);
  // Lines under one another may not be one sentence, so they suggest a side without proving it.
  const worded = sideIn(sideWordsOf([...lines, ...unwrap(lines)]));
  return {
    side: facts[0] ?? worded,
    isProved: uniq([...facts, worded ?? facts[0]]).length === 1 && facts.length > 0,
  };
}

function assetOn(labels: Labels, text: string) {
  const worded = <Value>(read: (cell: Cell) => Value | undefined) =>
    (['name', 'assetType', 'description'] as const).flatMap((key) => valuesOf(labels, key, read));
  const [coded] = valuesOf(labels, 'symbol', (cell) => securityInText(cell, true));
  if (/\b(?:fon|hisse)/.test(text)) {
    const told = [...(coded ? [coded] : []), ...worded((cell) => securityInText(cell))];
    return told.find(({ symbol }) => symbol) ?? told[0];
  }
  const [described] = worded(({ folded }) => metalIn(folded));
  const metals = metalsIn(text);
  return (
    metalAsset(text, metals.find((metal) => metal === described) ?? metals[0]) ??
    (coded?.symbol ? coded : undefined)
  );
}

export function readReceipt({ lines, decimalMark, dateOrder }: Source): FoundTrade | undefined {
  if (lines.length > MAX_RECEIPT_LINES) return undefined;
  const labels = findLabelled(lines, tradeTerms);
  const text = textOf(lines);
  const asset = assetOn(labels, text);
  const unit = asset?.instrumentId && unitOf(asset.instrumentId);

  const printed = printedOn(labels, text, unit);
  const { side, isProved } = sideOn(labels, lines, printed);
  const settled = settleNumbers(printed, side === 'buy', decimalMark);
  const [dated] = (['date', 'otherDate'] as const).flatMap((key) =>
    valuesOf(labels, key, (cell) => (toDay(leadingDate(cell.folded), dateOrder) ? cell : undefined))
  );
  const { data: row } = tradeRowSchema.safeParse({
    date: toDay(findDates(dated?.folded ?? text)[0], dateOrder),
    side: side ?? (settled?.addsUp ? 'buy' : undefined),
    ...asset,
    ...settled?.numbers,
    currency: (printed.amount ?? printed.total)?.unit ?? LIRA,
  });
  // A tariff or a firm can be called gold too, and has neither grams nor a rate.
  const isUnweighed = unit === 'gram' && !printed.unitPrice && printed.quantity?.unit !== GRAMS;
  if (!row || !settled || isUnweighed) return undefined;

  const mayCountPieces =
    /\badet\b/.test(text) || (gramsNamedIn(text) ?? row.quantity) !== row.quantity;
  const isMiscounted =
    unit === 'piece'
      ? !Number.isInteger(row.quantity) || lines.some(({ folded }) => namesUnlistedSize(folded))
      : /\b(?:ons|kg|kilo)\b/.test(text) ||
        (row.physical && mayCountPieces && printed.quantity?.unit !== GRAMS);
  const metalIsUnsure =
    isMetal(row.symbol) && (metalsIn(text).length > 1 || piecesIn(text).length > 1 || isMiscounted);
  const lacksFee = row.fee === undefined && !printed.total && namesCommissionRate(text);

  return {
    row,
    sideUnsure: isMetal(row.symbol) ? !isProved : !side,
    doubtful:
      !settled.isChecked ||
      settled.feeIsOff ||
      lacksFee ||
      metalIsUnsure ||
      !dated ||
      isUnclear(dated),
  };
}
