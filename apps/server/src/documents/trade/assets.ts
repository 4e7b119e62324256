// What a row is about. A code is taken only where one is printed; anything else is a name.
import type { Asset } from '@kesedar/core/document';
import { unitOf } from '@kesedar/core/market';
import { BROKERS } from '@kesedar/core/portfolio';
import { MAX_LABEL_LENGTH } from '@kesedar/core/record';
import { issuerNamedIn, nameOf } from '../issuers';
import { findDates } from '../layout/dates';
import { GRAMS, unitIn } from '../layout/figures';
import { columnsFor, hasColumn, type Table } from '../layout/headers';
import { sliceCell, type Cell } from '../layout/lines';
import { inColumn, overItsDate, piecesFor, type Row } from '../layout/rows';
import { namesAssets } from './columns';
import { isMetal, metalAsset, metalIn, onlyMetalIn } from './metals';
import { rowTerms, sideIn, tradeTerms, type TradeKey } from './words';

const CURRENCIES = [
  ['usd', /^(?:usd|(?:abd |amerikan |)dolari?)(?: ?[/(-]? ?(?:usd|try|tl)\)?|)$/],
  ['eur', /^(?:euro?|avro)(?: ?[/(-]? ?(?:eur|try|tl)\)?|)$/],
  ['gbp', /^(?:gbp|(?:ingiliz |)sterlini?)(?: ?[/(-]? ?(?:gbp|try|tl)\)?|)$/],
] as const;

/** BRK.B is a class of shares and ALTIN.S1 a series. THYAO.E and THYAO.IS only name the market. */
const CODE = /^(?:[a-z]+:|)([a-z\d]{1,6}(?:\.[a-d]|\.?s1|))(?:\.(?:[ef]|is))?$/;

const codeOf = (word = '') => CODE.exec(word.replace(/^["'*]+|["'*]+$/g, ''))?.[1]?.toUpperCase();

const named = (text: string): Asset => ({
  symbol: '',
  name: text.trim().slice(0, MAX_LABEL_LENGTH),
});

/** A cell of a column of codes or names: `AAL`, `AAL - Ata Portföy`, `Aselsan (ASELS)`, `Gram Altın`. */
export function assetInCell({ text, folded }: Pick<Cell, 'text' | 'folded'>): Asset | undefined {
  if (!/^[^#]*[a-z\d]/.test(folded)) return undefined;
  const [currency] = CURRENCIES.find(([, name]) => name.test(folded)) ?? [];
  if (currency) return { symbol: currency.toUpperCase(), instrumentId: currency };
  const metal = onlyMetalIn(folded);
  if (metal || /[$_?]/.test(folded)) return metal;
  const isSetApart = /^\S+ ?[-:] |^[A-Z\d.]{3,8} (?:\(|\p{Lu}\p{Ll})(?!rtföy)/u.test(text);
  const symbol =
    codeOf(folded) ??
    codeOf(/\((?!try|usd|eur)(\w{3,5})\)/.exec(folded)?.[1]) ??
    (isSetApart ? codeOf(folded.split(/[ :-]/)[0]) : undefined);
  return symbol ? { symbol } : named(text);
}

const NOT_A_CODE =
  /^(?:fonu?|try|tl|usd|eur|emri|limit|piyasa|tefas|bist|yatirim|senedi|nakit|odemesi|fiyat[a-z]*|kurdan|den|al|ve|x|kar|zarar|durdur)$/;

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

/** `titled` is the asset that a title over the row names. */
export function assetOf(row: Row<TradeKey>, table: Table<TradeKey>, titled?: Asset) {
  if (table.positioned && namesAssets(table)) {
    const coded = assetInCell(inColumn(row.lines, 'symbol'));
    if (coded?.symbol) return coded;
    const name = inColumn(row.lines, 'name');
    const carat = /^\d\d/.exec(inColumn(row.lines, 'carat').text)?.[0];
    const plain = assetInCell(name);
    const isCoin = unitOf(plain?.instrumentId ?? '') === 'piece';
    return (carat && !isCoin && onlyMetalIn(`${name.folded} ${carat} ayar`)) || (plain ?? coded);
  }
  const told = table.positioned
    ? inColumn(row.lines, hasColumn(table, 'description') ? 'description' : 'side')
    : (overItsDate(row, table) ?? sliceCell(row, findDates(row.folded)[0]?.end ?? 0));
  const security = securityInText(told, hasColumn(table, 'symbol'));
  if (titled && !isMetal(titled.symbol) && !security?.symbol) return titled;
  if (
    !/\bfon|\bhisse/.test(row.folded) &&
    ((titled && metalIn(row.folded)) || !row.folded.includes('talimat'))
  )
    return metalAsset(row.folded) ?? (security?.symbol ? security : (titled ?? security));
  const ownCode = BANKS_OWN_CODE.exec(told.folded)?.[0];
  return ownCode && !security?.symbol ? { ...security, symbol: ownCode } : security;
}

const PRICED = ['currency', 'amount', 'total', 'unitPrice', 'unitCost'] as const;

const currencyIn = (folded: string) => {
  const unit = unitIn(folded);
  return unit === GRAMS ? undefined : unit;
};

/** Only a column of markets says so, since a lira fund's category may be American too. */
const isOnUsMarket = ({ lines }: Row<TradeKey>) =>
  piecesFor(lines, 'assetType').some(
    ({ heading, folded }) =>
      /^(?:piyasa|pazar|borsa|market|exchange)$/.test(heading) &&
      /^(?:abd|usa?|nasdaq|nyse)\b(?!.*fon)/.test(folded)
  );

/** As the row's own cells give it, or else its headings. */
export function printedCurrencyOf(row: Row<TradeKey>, table: Table<TradeKey>) {
  const own = table.positioned ? PRICED.map((role) => inColumn(row.lines, role)) : [row];
  const place = [...own, ...columnsFor(table, ...PRICED)].find(({ folded }) => currencyIn(folded));
  return place && currencyIn(place.folded);
}

export const currencyOf = (row: Row<TradeKey>, table: Table<TradeKey>) =>
  printedCurrencyOf(row, table) ?? (isOnUsMarket(row) ? 'USD' : undefined);

/** The row's own bank under its usual name, or a broker or account as it is written. */
export function bankOf(row: Row<TradeKey>) {
  const { text, folded } = inColumn(row.lines, 'bank');
  if (!/[a-z]{2}/.test(folded)) return undefined;
  const issuer = issuerNamedIn(folded);
  // A bank's broker bears its name and is another account.
  const isItself = issuer && (BROKERS.includes(issuer.id) || !/yatirim|menkul/.test(folded));
  return isItself ? nameOf(issuer) : text.slice(0, MAX_LABEL_LENGTH);
}
