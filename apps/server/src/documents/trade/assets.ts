// What a row is about. A code is taken only where one is printed; anything else is a name.
import type { Asset } from '@kesedar/core/document';
import { MAX_LABEL_LENGTH } from '@kesedar/core/record';
import { issuerNamedIn, nameOf } from '../issuers';
import { findDates } from '../layout/dates';
import { GRAMS, LIRA, unitIn } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { sliceCell, type Cell } from '../layout/lines';
import { inColumn, type Row } from '../layout/rows';
import { metalAsset, onlyMetalIn } from './metals';
import { rowTerms, sideIn, tradeTerms, type TradeKey } from './words';

const CURRENCIES = new Map([
  ['usd', 'usd'],
  ['dolar', 'usd'],
  ['eur', 'eur'],
  ['euro', 'eur'],
  ['gbp', 'gbp'],
  ['sterlin', 'gbp'],
]);

/** BRK.B is a class of shares. The endings of THYAO.E, THYAO.IS and ALTIN.S1 only name the market. */
const CODE = /^(?:[a-z]+:|)([a-z\d]{1,6}(?:\.[a-d])?)(?:\.(?:[ef]|is|s1))?$/;

const codeOf = (word = '') => CODE.exec(word.replace(/^["'*]+|["'*]+$/g, ''))?.[1]?.toUpperCase();

const named = (text: string): Asset => ({
  symbol: '',
  name: text.trim().slice(0, MAX_LABEL_LENGTH),
});

/** A cell of a column of codes or names: `AAL`, `AAL - Ata Portföy`, `Aselsan (ASELS)`, `Gram Altın`. */
function assetInCell({ text, folded }: Cell): Asset | undefined {
  if (!/^[^#]*[a-z\d]/.test(folded) || /[$_?]/.test(folded)) return undefined;
  const currency = CURRENCIES.get(folded);
  if (currency) return { symbol: currency.toUpperCase(), instrumentId: currency };
  const isSetApart = /^\S+ ?[-:] |^[A-Z\d.]{3,8} (?:\(|\p{Lu}\p{Ll})(?!rtföy)/u.test(text);
  const symbol =
    codeOf(folded) ??
    codeOf(/\((?!try|usd|eur)(\w{3,5})\)/.exec(folded)?.[1]) ??
    (isSetApart ? codeOf(folded.split(/[ :-]/)[0]) : undefined);
  return onlyMetalIn(folded) ?? (symbol ? { symbol } : named(text));
}

const NOT_A_CODE =
  /^(?:fonu?|try|tl|usd|eur|emri|limit|piyasa|tefas|bist|yatirim|senedi|nakit|odemesi|al|ve|x|kar|zarar|durdur)$/;

/** The words of a row that are no date, number, side, status or label. */
function ownWords({ text, folded }: Cell) {
  const known = [...tradeTerms(folded), ...rowTerms(folded)];
  return [...folded.matchAll(/(?<![\w.,])[a-z][a-z\d]*(?:\.[a-z\d]+|)/g)]
    .filter(
      ({ 0: word, index }) =>
        !NOT_A_CODE.test(word) &&
        !sideIn(word) &&
        known.every(({ start, end }) => index < start || index >= end)
    )
    .map(({ 0: word, index }) => ({
      text: text.slice(index, index + word.length),
      isSetApart:
        /[-(:] ?$/.test(folded.slice(0, index)) &&
        /^ ?(?:[-):]|$)/.test(folded.slice(index + word.length)),
    }));
}

/** In running text a code is the only word left, is set apart, or has a column that puts it first. */
export function securityInText(cell: Cell, comesFirst = false): Asset | undefined {
  const words = ownWords(cell);
  const code = words.find(
    ({ text, isSetApart }) =>
      /^[A-Z][A-Z\d.]*$/.test(text) && (comesFirst || isSetApart || words.length === 1)
  );
  const symbol = codeOf(code?.text.toLowerCase());
  if (symbol) return { symbol };
  return words.length > 0 ? named(words.map(({ text }) => text).join(' ')) : undefined;
}

const BANKS_OWN_CODE = /(?<![\d.,:] ?)\b\d{3}(?= -? ?(?!adet|pay\b|lot)[a-z]{2})/;

/** `metal` is the one that the document's title names. */
export function assetOf(row: Row<TradeKey>, table: Table<TradeKey>, metal?: Asset) {
  if (table.positioned && (hasColumn(table, 'symbol') || hasColumn(table, 'name'))) {
    const coded = assetInCell(inColumn(row.lines, 'symbol'));
    return coded?.symbol ? coded : (assetInCell(inColumn(row.lines, 'name')) ?? coded);
  }
  const told = table.positioned
    ? inColumn(row.lines, hasColumn(table, 'description') ? 'description' : 'side')
    : sliceCell(row, findDates(row.folded)[0]?.end ?? 0);
  const security = securityInText(told, hasColumn(table, 'symbol'));
  if (!/\bfon|talimat|\bhisse/.test(row.folded))
    return metalAsset(row.folded) ?? (security?.symbol ? security : (metal ?? security));
  const ownCode = BANKS_OWN_CODE.exec(told.folded)?.[0];
  return ownCode && !security?.symbol ? { ...security, symbol: ownCode } : security;
}

export function currencyOf(row: Row<TradeKey>, { columns, positioned }: Table<TradeKey>) {
  const priced = ['currency', 'amount', 'total', 'unitPrice', 'unitCost'] as const;
  const places = [
    ...(positioned ? priced.map((role) => inColumn(row.lines, role)) : [row]),
    ...columns.filter(({ role }) => priced.some((wanted) => role === wanted)),
  ];
  return places.map(({ folded }) => unitIn(folded)).find((unit) => unit && unit !== GRAMS) ?? LIRA;
}

/** The row's own bank under its usual name, or a broker or account as it is written. */
export function bankOf(row: Row<TradeKey>) {
  const { text, folded } = inColumn(row.lines, 'bank');
  if (!/[a-z]{2}/.test(folded)) return undefined;
  const bank = !/yatirim|menkul/.test(folded) && issuerNamedIn(folded);
  return bank ? nameOf(bank) : text.slice(0, MAX_LABEL_LENGTH);
}
