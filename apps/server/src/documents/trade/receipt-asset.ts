// What a receipt is for: a metal, a fund, a stock or a currency.
import { uniq } from 'es-toolkit';
import { valuesOf, type Labelled } from '../layout/labels';
import type { Cell, Line } from '../layout/lines';
import { assetInCell, securityInText } from './assets';
import { metalAsset, metalIn, metalsIn } from './metals';
import { sideIn, type TradeKey } from './words';

function currencyOn(text: string) {
  const isExchange = /\bdoviz (?:al|sat)i[sm]/.test(text) && /\bkuru?\b/.test(text);
  const [code, other] = uniq(text.match(/\b(?:usd|eur|gbp)\b/g) ?? []);
  return isExchange && code && !other ? assetInCell({ text: code, folded: code }) : undefined;
}

/** An order's screen is titled "ASELS Alış". */
const orderedOn = (lines: readonly Line[]) =>
  lines
    .filter(({ folded }) => sideIn(folded))
    .map((line) => securityInText(line))
    .find((asset) => asset?.symbol);

export function assetOn(labels: Labelled<TradeKey>[], lines: readonly Line[], text: string) {
  const worded = <Value>(read: (cell: Cell) => Value | undefined) =>
    (['name', 'assetType', 'description'] as const).flatMap((key) => valuesOf(labels, key, read));
  const [coded] = valuesOf(labels, 'symbol', (cell) => securityInText(cell, true));
  if (/\b(?:fon|hisse)/.test(text)) {
    const dashed = valuesOf(labels, 'name', (cell) =>
      /^\S+ ?- /.test(cell.text) ? assetInCell(cell) : undefined
    );
    const told = [...(coded ? [coded] : []), ...dashed, ...worded((cell) => securityInText(cell))];
    return told.find(({ symbol }) => symbol) ?? orderedOn(lines) ?? told[0];
  }
  const [described] = worded(({ folded }) => metalIn(folded));
  const metals = metalsIn(text);
  return (
    metalAsset(text, metals.find((metal) => metal === described) ?? metals[0]) ??
    (coded?.symbol ? coded : currencyOn(text)) ??
    (/\bemi?r|\bmenkul|\blot\b/.test(text) ? orderedOn(lines) : undefined)
  );
}
