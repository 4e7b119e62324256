// One trade told in labels and values: a gold or silver receipt, or a fund's.
import { tradeRowSchema } from '@kesedar/core';
import { uniq, uniqBy } from 'es-toolkit';
import { isUnclear } from '../doubt';
import { findDates, leadingDate, toDay } from '../layout/dates';
import { findFigures, GRAMS, leadingFigure, LIRA } from '../layout/figures';
import { findLabelled, valuesOf, type Labelled } from '../layout/labels';
import type { Line } from '../layout/lines';
import { settleNumbers, usesDecimalPoint, type PrintedTrade } from './numbers';
import type { FoundTrade } from './row';
import {
  codeIn,
  isMetal,
  metalIn,
  sideFromBankWording,
  sideIn,
  tradeTerms,
  type TradeKey,
} from './words';

type Labels = Labelled<TradeKey>[];

const MAX_RECEIPT_LINES = 120;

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
function sideOn(labels: Labels, text: string, { amount, total }: PrintedTrade) {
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
    sideFromBankWording(text),
    addedByFees ? (addedByFees > 0 ? 'buy' : 'sell') : undefined,
    isTaxed ? 'buy' : undefined,
  ].filter((side) => side !== undefined);
  const worded = sideIn(
    text.replace(/ali[sm] ?[/-] ?sati[sm]|(?:alis|satis) (?:kuru|fiyati)/g, '')
  );
  return {
    side: facts[0] ?? worded,
    isProved: uniq([...facts, worded ?? facts[0]]).length === 1 && facts.length > 0,
  };
}

export function readReceipt(lines: readonly Line[]): FoundTrade | undefined {
  if (lines.length > MAX_RECEIPT_LINES) return undefined;
  const labels = findLabelled(lines, tradeTerms);
  const text = lines.map(({ folded }) => folded).join('\n');
  const codeAfter = (key: TradeKey) => valuesOf(labels, key, (cell) => codeIn(cell.text))[0];
  const symbol = /\bfon/.test(text)
    ? (codeAfter('symbol') ?? codeAfter('description'))
    : (metalIn(text) ?? codeAfter('symbol'));

  const printed = printedOn(labels, text);
  const { side, isProved } = sideOn(labels, text, printed);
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

  return {
    row,
    sideUnsure: isMetal(row.symbol) ? !isProved : !side,
    doubtful: !settled.isChecked || feeIsOff || !dated || isUnclear(dated),
  };
}
