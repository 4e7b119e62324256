import { exportedRowSchema, type ExportedRow, type ExportReading } from '../document';
import { Big, toDecimal } from '../money';
import { placeOf, type TransactionKind } from '../portfolio';
import { foldText } from '../text';
import {
  ANSWERS,
  COLUMNS,
  HEADINGS,
  INTEREST_USES,
  KINDS,
  TYPES,
  type Column,
  type Words,
} from './words';

const keyOf = <Key extends string>(words: Words<Key>, text = '') =>
  (Object.keys(words) as Key[]).find((key) =>
    words[key].some((word) => foldText(word) === foldText(text.trim()))
  );

/** Without these a row would count as nothing. One of each list must be filled. */
const NEEDS: Record<TransactionKind, Column[][]> = {
  buy: [['quantity'], ['unitPrice', 'total']],
  sell: [['quantity'], ['unitPrice', 'total']],
  owned: [['quantity']],
  gift: [['quantity']],
  freeGift: [['quantity']],
  giveaway: [['quantity']],
  transfer: [['quantity'], ['toType']],
  dividend: [['total']],
  bonus: [['bonusPercent']],
  split: [['divisor'], ['factor']],
  open: [['quantity'], ['days']],
  renew: [['interest'], ['days']],
  close: [['interest']],
};

const SIDES: Partial<Record<TransactionKind, string>> = { freeGift: 'buy', bonus: 'split' };

/** What cannot be read stays as it is, and fails the row's schema. */
function dayOf(text: string | undefined) {
  const parts = text?.includes('.') ? text.split('.').reverse() : text?.split('-');
  return parts?.map((part) => part.padStart(2, '0')).join('-');
}

const PLAIN_NUMBER = /^\d{1,20}\.?\d{0,20}$|^\d\.?\d{0,20}e[-+]?\d\d?$/i;

/** Excel may have grouped the thousands, or written a small number with a power. */
function figureOf(text: string | undefined, hasDecimalCommas: boolean) {
  if (!text) return undefined;
  const isGrouped = hasDecimalCommas && /^[1-9]\d{0,2}\./.test(text);
  const plain = (isGrouped ? text.replace(/\.(?=\d{3}\b)/g, '') : text).replace(',', '.');
  return PLAIN_NUMBER.test(plain) ? toDecimal(plain) : plain;
}

function rowOf(cell: (column: Column) => string | undefined, hasDecimalCommas: boolean) {
  const figure = (column: Column) => figureOf(cell(column), hasDecimalCommas);
  const kind = keyOf(KINDS, cell('kind'));
  if (!kind || !NEEDS[kind].every((columns) => columns.some(cell))) return undefined;

  const holdingIn = (type: Column, account: Column) => ({
    type: keyOf(TYPES, cell(type)),
    instrumentId: cell('code'),
    bank: placeOf(cell(account) ?? '') || undefined,
  });
  const percent = Number(figure('bonusPercent'));
  const equityHeavy = keyOf(ANSWERS, cell('equityHeavy'));
  return exportedRowSchema.safeParse({
    holding: { ...holdingIn('type', 'account'), serial: cell('serial') },
    destination: kind === 'transfer' ? holdingIn('toType', 'toAccount') : undefined,
    currentPrice: figure('handPrice'),
    equityHeavy: equityHeavy && equityHeavy === 'true',
    terms: {
      side: SIDES[kind] ?? kind,
      date: dayOf(cell('date')),
      quantity: figure('quantity'),
      unitPrice: figure('unitPrice'),
      total: figure('total'),
      fee: figure('fee'),
      factor:
        kind === 'bonus'
          ? percent > 0 && toDecimal(new Big(percent).times('0.01').plus(1))
          : figure('factor'),
      divisor: figure('divisor'),
      currency: cell('currency'),
      usdTry: figure('usdTry'),
      eurTry: figure('eurTry'),
      valuedOn: dayOf(cell('valuedOn')),
      appliesTo: figure('appliesTo'),
      term: cell('days') && {
        yearlyRate: figure('yearlyRate'),
        days: Number(figure('days')),
        withholding: figure('withholding'),
      },
      interest: figure('interest'),
      interestUse: keyOf(INTEREST_USES, cell('interestUse')) ?? cell('interestUse'),
      note: cell('note'),
    } satisfies Record<keyof ExportedRow['terms'], unknown>,
  }).data;
}

/** The rows of Kesedar's own transactions sheet, or nothing for any other sheet. */
export function readTransactionSheet(
  grid: readonly (readonly string[])[]
): ExportReading | undefined {
  const top = grid.findIndex((cells) => cells?.some((text) => text?.trim()));
  const columns = Array.from(grid[top] ?? [], (text) => keyOf(HEADINGS, text));
  if (!columns.includes('code') || !columns.includes('kind')) return undefined;

  const places = new Map(COLUMNS.map((column) => [column, columns.indexOf(column)]));
  const hasDecimalCommas = grid.some((cells) => cells.some((text) => /^[\d.]+,\d+$/.test(text)));
  const rows: ExportedRow[] = [];
  const leftOut: NonNullable<ExportReading['leftOut']> = [];
  grid.forEach((cells, index) => {
    const text = cells.filter((cell) => cell.trim()).join(' ');
    if (index <= top || !text) return;
    // The apostrophe keeps a spreadsheet from running the text as a formula.
    const cell = (column: Column) =>
      cells[places.get(column) ?? -1]?.trim().replace(/^'(?=\s*[=+\-@])/, '') || undefined;
    const row = rowOf(cell, hasDecimalCommas);
    if (row) rows.push({ ...row, line: index + 1 });
    else leftOut.push({ line: index + 1, text, reason: 'unreadable' });
  });
  const warnings = leftOut[0] ? [{ code: 'rows_skipped' as const, count: leftOut.length }] : [];
  return { docType: 'ownExport', otherLast4: [], fields: {}, rows, leftOut, warnings };
}
