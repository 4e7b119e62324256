// One trade told in labels and values: a gold or silver receipt, or a fund's.
import { tradeRowSchema } from '@kesedar/core/document';
import { uniq, uniqBy } from 'es-toolkit';
import { isUnclear } from '../doubt';
import { findDates, leadingDate, toDay } from '../layout/dates';
import { findFigures, GRAMS, leadingFigure, LIRA } from '../layout/figures';
import { findLabelled, valuesOf, type Labelled } from '../layout/labels';
import { unwrap, type Cell, type Line } from '../layout/lines';
import { settleNumbers, usesDecimalPoint, type PrintedTrade } from './numbers';
import type { FoundTrade } from './row';
import {
  codeIn,
  isMetal,
  metalIn,
  metalsIn,
  NOT_IN_GRAMS,
  sideFromBankWording,
  sideIn,
  tradeTerms,
  type TradeKey,
} from './words';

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

function printedOn(labels: Labels, text: string): PrintedTrade {
  const money = (key: TradeKey) => figuresOf(labels, key).filter(({ unit }) => unit !== GRAMS);
  const inGrams = [...figuresOf(labels, 'amount'), ...findFigures(text)].find(
    ({ unit }) => unit === GRAMS
  );
  return {
    quantity: figuresOf(labels, 'quantity').find(({ unit = GRAMS }) => unit === GRAMS) ?? inGrams,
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

export function readReceipt(lines: readonly Line[]): FoundTrade | undefined {
  if (lines.length > MAX_RECEIPT_LINES) return undefined;
  const labels = findLabelled(lines, tradeTerms);
  const text = textOf(lines);
  const metals = metalsIn(text);
  const [described] = valuesOf(labels, 'description', ({ folded }) => metalIn(folded));
  const codeAfter = (key: TradeKey) => valuesOf(labels, key, (cell) => codeIn(cell.text))[0];
  const symbol = /\bfon/.test(text)
    ? (codeAfter('symbol') ?? codeAfter('description'))
    : (metals.find((metal) => metal === described) ?? metals[0] ?? codeAfter('symbol'));

  const printed = printedOn(labels, text);
  const { side, isProved } = sideOn(labels, lines, printed);
  const settled = settleNumbers(printed, side === 'buy', usesDecimalPoint(lines));
  const [dated] = (['date', 'otherDate'] as const).flatMap((key) =>
    valuesOf(labels, key, (cell) => (toDay(leadingDate(cell.folded)) ? cell : undefined))
  );
  const { data: row } = tradeRowSchema.safeParse({
    date: toDay(findDates(dated?.folded ?? text)[0]),
    side: side ?? (settled?.addsUp ? 'buy' : undefined),
    symbol,
    ...settled?.numbers,
    currency: (printed.amount ?? printed.total)?.unit ?? LIRA,
  });
  if (!row || !settled) return undefined;

  const paid = printed.total?.meanings.map((total) => Math.abs(Number(total) - row.amount));
  const feeIsOff = paid?.every((fee) => Math.abs(fee - (row.fee ?? 0)) > 0.015) ?? false;
  const metalIsUnsure = isMetal(row.symbol) && (metals.length > 1 || NOT_IN_GRAMS.test(text));

  return {
    row,
    sideUnsure: isMetal(row.symbol) ? !isProved : !side,
    doubtful: !settled.isChecked || feeIsOff || metalIsUnsure || !dated || isUnclear(dated),
  };
}
