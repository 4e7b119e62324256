// One trade told in labels and values: a gold or silver receipt, or a fund's.
import { tradeRowSchema } from '@kesedar/core/document';
import { unitOf } from '@kesedar/core/market';
import { toKurus } from '@kesedar/core/money';
import { partition, uniq, uniqBy } from 'es-toolkit';
import { isUnclear } from '../doubt';
import { findDates, leadingDate, toDay } from '../layout/dates';
import {
  findFigures,
  GRAMS,
  kurusOf,
  leadingFigure,
  LIRA,
  looksLikeMoney,
  unitIn,
} from '../layout/figures';
import { findLabelled, valuesOf, type Labelled } from '../layout/labels';
import { unwrap, type Cell, type Line } from '../layout/lines';
import type { Source } from '../source';
import { gramsNamedIn, isMetal, metalIn, metalsIn, namesUnlistedSize, piecesIn } from './metals';
import { MOST_FEE_SHARE, settleNumbers, type PrintedTrade } from './numbers';
import { namesCommissionRate } from './rates';
import { assetOn } from './receipt-asset';
import type { FoundTrade } from './row';
import { sideFromBankWording, sideIn, tradeTerms, type TradeKey } from './words';

type Labels = Labelled<TradeKey>[];

const MAX_RECEIPT_LINES = 120;

const textOf = (cells: readonly Cell[]) => cells.map(({ folded }) => folded).join('\n');

/** A heading that names both sides, or the name of a rate, says nothing of this trade. */
const sideWordsOf = (cells: readonly Cell[]) =>
  textOf(cells).replace(/ali[sm] ?[/-]? ?sati[sm]|(?:alis|satis) (?:kuru|fiyati)/g, '');

const figuresOf = (labels: Labels, key: TradeKey) =>
  valuesOf(labels, key, ({ folded }, { label, unit, isAlone }) => {
    const figure = leadingFigure(folded);
    return figure && !leadingDate(folded)
      ? { ...figure, label, isAlone, unit: figure.unit ?? unit }
      : undefined;
  });

/** Of an exchange's two sums, the foreign one is the quantity. */
function exchangedOn(labels: Labels, currency: string): PrintedTrade {
  const isForeign = ({ unit, label }: { unit?: string; label: string }) =>
    unit ? unit === currency : label.startsWith('doviz');
  const [foreign, lira] = partition(figuresOf(labels, 'amount'), isForeign);
  return {
    quantity: figuresOf(labels, 'quantity')[0] ?? foreign[0],
    unitPrice: figuresOf(labels, 'unitPrice')[0],
    amount: lira[0],
    total: figuresOf(labels, 'total').find((total) => !isForeign(total)),
    fees: uniqBy(figuresOf(labels, 'fee'), ({ digits }) => digits),
  };
}

function printedOn(labels: Labels, text: string, unit?: string): PrintedTrade {
  const money = (key: TradeKey) => figuresOf(labels, key).filter(({ unit }) => unit !== GRAMS);
  const inGrams = [...figuresOf(labels, 'amount'), ...findFigures(text)].find(
    ({ unit }) => unit === GRAMS
  );
  const counts = figuresOf(labels, 'quantity').filter((count) => (count.unit ?? GRAMS) === GRAMS);
  const [[weight], pieces] = partition(
    counts,
    (count) => count.unit === GRAMS || /^(?:gram|agirlik)/.test(count.label)
  );
  // What follows the word in "20 gram 1 adet" is no weight.
  const weighed = weight?.isAlone ? { ...weight, unit: GRAMS } : weight;
  const counted = findFigures(text).find(({ end }) => text.startsWith(' adet', end));
  const printed = {
    // A coin's receipt may give its weight too, and a bracelet's its count.
    quantity:
      unit === 'piece'
        ? (pieces[0] ?? counted)
        : (weighed ?? (counted && inGrams) ?? pieces[0] ?? inGrams),
    unitPrice: figuresOf(labels, 'unitPrice')[0],
    amount: money('amount').find(({ label }) => label.startsWith('tl')) ?? money('amount')[0],
    total: money('total')[0],
    fees: uniqBy(money('fee'), ({ digits }) => digits),
  };
  // A figure in a sentence, or under a label that is not known, shows by multiplying out.
  const fitting = (role: 'unitPrice' | 'amount') =>
    findFigures(text).find(
      (figure) => settleNumbers({ ...printed, [role]: figure }, true, ',')?.addsUp
    );
  if (!printed.unitPrice)
    return Number(printed.quantity?.meanings[0]) === 1
      ? printed
      : { ...printed, unitPrice: fitting('unitPrice') };
  // The first "Tutar" of a receipt in two entries may be the metal account's.
  const isWeight =
    !printed.total &&
    printed.amount &&
    !printed.amount.unit &&
    printed.amount.digits === printed.quantity?.digits;
  return isWeight ? { ...printed, amount: fitting('amount') } : printed;
}

/** A receipt in two entries marks each account as debited (B) or credited (A). */
function sideOfEntry({ cells, folded }: Line) {
  const mark = cells.find((cell) => /^(?:b|borc|a|alacak)$/.test(cell.folded));
  if (!mark || !/\d/.test(folded)) return undefined;
  const isOfLira = /\b(?:tl|try)\b/.test(folded);
  const isOfMetal = cells.some((cell) => unitIn(cell.folded) === GRAMS);
  if (isOfLira === isOfMetal) return undefined;
  return mark.folded.startsWith('b') === isOfLira ? 'buy' : 'sell';
}

const ACCOUNT_MOVED = /\b(tl|altin|gumus) hesab(?:iniz|in)(dan|a) \d/g;

/** The same entries in a sentence: "TL hesabınızdan 500 TL çekilmiştir". */
const sidesInSentences = (text: string) =>
  [...text.matchAll(ACCOUNT_MOVED)].map(([, account, ending]) =>
    (account === 'tl') === (ending === 'dan') ? 'buy' : 'sell'
  );

/** A charge under a label that is not known shows by leading from the amount to another sum. */
function printsOtherCharge(text: string, amount: number) {
  const traded = toKurus(amount);
  const sums = findFigures(text).filter(looksLikeMoney).map(kurusOf);
  return sums.some(
    (charge) =>
      charge &&
      charge < MOST_FEE_SHARE * traded &&
      (sums.includes(traded + charge) || sums.includes(traded - charge))
  );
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
    ...uniq(lines.map(sideOfEntry)),
    ...sidesInSentences(textOf(lines)),
    sideFromBankWording(sideWordsOf(lines)),
    addedByFees ? (addedByFees > 0 ? 'buy' : 'sell') : undefined,
    isTaxed ? 'buy' : undefined,
  ].filter((side) => side !== undefined);
  // Lines under one another may not be one sentence, so they suggest a side without proving it.
  const worded = sideIn(sideWordsOf([...lines, ...unwrap(lines)]));
  return {
    side: facts[0] ?? worded,
    isProved: uniq(facts).length === 1 && (facts.length > 1 || facts[0] === (worded ?? facts[0])),
  };
}

/** An app lists trades as so many small receipts under one title, each of as many lines. */
export function receiptsOn(page: Line[]): Line[][] {
  const labels = page.length > MAX_RECEIPT_LINES ? [] : findLabelled(page, tradeTerms);
  const lineOf = ({ y, size }: Cell) => page.findIndex((line) => line.y > y - size / 2);
  const linesFor = (key: TradeKey) =>
    valuesOf(labels, key, (cell) =>
      /^\W?\d/.test(cell.text) && (key === 'date' || !leadingDate(cell.folded))
        ? lineOf(cell)
        : undefined
    );
  const prices = linesFor('unitPrice');
  const [first = 0, second = first] = prices;
  const repeats = (key: TradeKey) => linesFor(key).length >= prices.length;
  if (second - first < 3 || !repeats('quantity') || !repeats('date')) return [page];
  const figures = (['date', 'quantity', 'unitPrice', 'amount', 'total', 'fee'] as const).flatMap(
    linesFor
  );
  const after = Math.max(...figures) - Math.max(...prices) + 1;
  const startOf = (price: number) => Math.max(0, price + after - (second - first));
  const title = page
    .slice(0, startOf(first))
    .filter(({ folded }) => !/\d/.test(folded) && !sideIn(folded));
  return prices.map((price) => [...title, ...page.slice(startOf(price), price + after)]);
}

export function readReceipt({ lines, decimalMark, dateOrder }: Source): FoundTrade | undefined {
  if (lines.length > MAX_RECEIPT_LINES) return undefined;
  const labels = findLabelled(lines, tradeTerms);
  const text = textOf(lines);
  const asset = assetOn(labels, lines, text);
  const currency = asset?.instrumentId && !isMetal(asset.symbol) ? asset.symbol : undefined;
  const unit = asset?.instrumentId && unitOf(asset.instrumentId);

  const printed = currency ? exchangedOn(labels, currency) : printedOn(labels, text, unit);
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
  const lacksFee =
    row.fee === undefined &&
    !printed.total &&
    (namesCommissionRate(text) || printsOtherCharge(text, row.amount));

  return {
    row,
    sideUnsure: isMetal(row.symbol) || currency ? !isProved : !side,
    doubtful:
      !settled.isChecked ||
      settled.feeIsOff ||
      lacksFee ||
      metalIsUnsure ||
      !dated ||
      isUnclear(dated),
  };
}
