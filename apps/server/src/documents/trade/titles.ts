// What a tab's name, a title or a heading between rows says of all the rows under it.
import type { Asset, TradeRow } from '@kesedar/core/document';
import { isUndefined, omitBy, uniq } from 'es-toolkit';
import { issuerNamedIn, nameOf } from '../issuers';
import { GRAMS, LIRA, unitIn } from '../layout/figures';
import { isFromSheet, pagesOf, sliceCell, type Line } from '../layout/lines';
import { assetInCell } from './assets';
import { LOOKS } from './looks';
import { rowTerms, sideIn, tradeTerms } from './words';

export interface Titled {
  asset?: Asset;
  side?: TradeRow['side'];
  currency?: string;
  bank?: string;
}

const MAX_TITLE_WORDS = 6;

const FIGURE = /\d[.,/]\d/;

/** Print has too many short lines for one to be believed of its rows. */
const isTitle = (line: Line) =>
  isFromSheet(line) &&
  line.cells.length === 1 &&
  !FIGURE.test(line.text) &&
  line.text.split(' ').length <= MAX_TITLE_WORDS;

const singular = (folded: string) => folded.replace(/l[ae]r(?:i|im|)\b/g, '');

function currencyOf(folded: string) {
  if (/\b(?:abd|amerikan?|nasdaq|nyse)\b/.test(folded))
    return unitIn(folded) === LIRA ? LIRA : 'USD';
  const unit = /\b(?:bist|tefas|fon)/.test(folded) ? LIRA : unitIn(folded);
  return unit === GRAMS ? undefined : unit;
}

/** "THYAO", "AFT - Ak Portföy …" or "Fon: AFT", and no word of the list itself. */
function assetOn(line: Line): Asset | undefined {
  const [label] = tradeTerms(line.folded);
  const isLabelled = label?.start === 0 && (label.key === 'symbol' || label.key === 'name');
  const gap =
    isLabelled && /^(?: ?: ?| (?=\S{3,5}(?: -|$)))/.exec(line.folded.slice(label.end))?.[0];
  const title = gap ? sliceCell(line, label.end + gap.length) : line;
  const word = singular(title.folded);
  const isWord =
    LOOKS.assetType(title) ||
    (sideIn(word) ?? issuerNamedIn(word.split(' ')[0] ?? '')) ||
    [...tradeTerms(word), ...rowTerms(word)].some(({ start }) => start === 0);
  const asset = assetInCell(title);
  const isCode =
    !isWord && /^[A-Z]/.test(asset?.symbol ?? '') && /[A-Z][A-Z\d]{2}/.test(title.text);
  return asset?.instrumentId || isCode || / portfoy .* fonu?$/.test(title.folded)
    ? asset
    : undefined;
}

function saidBy({ folded }: Line): Titled {
  const issuer = issuerNamedIn(folded);
  const [side, other] = uniq(
    singular(folded)
      .split(/\W+/)
      .flatMap((word) => sideIn(word) ?? [])
  );
  return {
    side: other ? undefined : side,
    currency: currencyOf(folded),
    bank: issuer && nameOf(issuer),
  };
}

/** By the number of each line. A title holds until the next one, or the end of its sheet. */
export function titlesOver(lines: readonly Line[]) {
  const over = new Map<number, Titled>();
  for (const sheet of isFromSheet(lines[0]) ? pagesOf(lines) : [lines]) {
    let titled: Titled = {};
    for (const line of sheet) {
      const asset = line.cells.length < 3 && !FIGURE.test(line.text) ? assetOn(line) : undefined;
      if (asset) titled = { ...titled, asset };
      else if (isTitle(line)) titled = { ...titled, ...omitBy(saidBy(line), isUndefined) };
      if (line.cells.length > 1) over.set(line.number, titled);
    }
  }
  // One bank is the document's own.
  const banks = new Set([...over.values()].map(({ bank }) => bank));
  if (banks.size === 1) for (const titled of over.values()) titled.bank = undefined;
  return over;
}
