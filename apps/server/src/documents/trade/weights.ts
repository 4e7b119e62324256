// Metal is held by the gram or the coin, and also listed by the bar, the kilo and the ounce.
import type { Asset } from '@kesedar/core/document';
import { unitOf } from '@kesedar/core/market';
import { Big, toDecimal } from '@kesedar/core/money';
import { partition } from 'es-toolkit';
import { GRAMS_PER_OUNCE } from '../../market/quotes/units';
import { LIRA } from '../layout/figures';
import { joinCells } from '../layout/lines';
import { allPieces, inColumn, piecesFor, type Row } from '../layout/rows';
import { otherGoldIn } from './gold-kind';
import { gramsNamedIn, isMetal, metalAsset, namesUnlistedSize, piecesIn } from './metals';
import type { TradeKey } from './words';

type Counted = Asset & { quantity: number; currency: string };

const GRAMS_IN = new Map([
  ['gr', 1],
  ['gram', 1],
  ['kg', 1000],
  ['kilo', 1000],
  ['ons', GRAMS_PER_OUNCE],
  ['oz', GRAMS_PER_OUNCE],
]);
const UNIT = /(?<![a-z])(?:adet|gr|gram|kg|kilo|ons|oz|ceyrek|yarim|tam|ata)\b/;

/** It stands beside the quantity, in a cell of its own or in the quantity's heading. */
function printedUnit({ lines }: Row<TradeKey>) {
  const alone = allPieces(lines).filter(
    ({ role, folded }) => !role && UNIT.exec(folded)?.[0] === folded
  );
  const counts = piecesFor(lines, 'quantity').filter(({ text }) => /[1-9a-z]/i.test(text));
  return UNIT.exec(`${joinCells([...counts, ...alone]).folded} ${counts[0]?.heading}`)?.[0];
}

const nameIn = ({ lines }: Row<TradeKey>) =>
  joinCells(piecesFor(lines, 'symbol', 'name')).folded || inColumn(lines, 'description').folded;

/** Of a count and a weight on one row, coins go by the count and a single piece by its weight. */
export function withOneQuantity(row: Row<TradeKey>): Row<TradeKey> {
  const figures = piecesFor(row.lines, 'quantity').filter(({ text }) => /[1-9]/.test(text));
  const [[weight], [count]] = partition(figures, ({ heading }) => /\bgr|agirlik/.test(heading));
  if (!weight || !count) return row;
  const isCoin = piecesIn(nameIn(row)).some((piece) => unitOf(piece) === 'piece');
  const isWholeWeight = /^1(?:[.,]00?|)$/.test(count.text) || weight.heading.includes('toplam');
  const spare = isCoin ? weight : isWholeWeight && count;
  const lines = row.lines.map((line) => ({
    ...line,
    placed: line.placed.filter((piece) => piece !== spare),
  }));
  return { ...row, lines };
}

/** What one of the printed quantity is: so many grams, or a coin that its unit names. */
function measureOf(
  { instrumentId = '', symbol, physical, quantity, currency }: Counted,
  name: string,
  unit = ''
): { grams?: number; coin?: Asset; doubtful?: boolean } {
  const isCount = Number.isInteger(quantity);
  if (unitOf(instrumentId) !== 'gram')
    return { doubtful: !isCount || GRAMS_IN.has(unit) || namesUnlistedSize(name) };
  if (GRAMS_IN.has(unit)) return { grams: GRAMS_IN.get(unit) };
  if (unit && unit !== 'adet' && symbol === 'XAU') return { coin: metalAsset(`${unit} altin`) };

  const each = gramsNamedIn(name);
  // The quantity may only repeat the weight that the name gives.
  if (each === quantity) return { doubtful: each > 1 && isCount };
  if (each) return { grams: each, doubtful: each !== 1 && !(unit && isCount) };
  const mayBePieces = unit === 'adet' && physical && isCount;
  const mayBeOunces = currency !== LIRA;
  return { doubtful: !/\bgram\b/.test(name) && (mayBePieces || mayBeOunces) };
}

/** A row in the unit that its asset is held in, and the means to turn its price into that unit. */
export function weighed<Listed extends Counted>(printed: Listed, row: Row<TradeKey>) {
  const other = printed.instrumentId === 'gram-gold' ? otherGoldIn(row) : undefined;
  const listed = other?.asset ? { ...printed, ...other.asset } : printed;
  const measure = isMetal(listed.symbol) ? measureOf(listed, nameIn(row), printedUnit(row)) : {};
  const { grams = 1, coin } = measure;
  const doubtful = Boolean(measure.doubtful || other?.doubtful);
  if (grams === 1)
    return { held: { ...listed, ...coin }, priceOf: (price: number) => price, doubtful };
  return {
    held: { ...listed, quantity: Number(toDecimal(new Big(listed.quantity).times(grams), 8)) },
    priceOf: (price: number) => Number(toDecimal(new Big(price).div(grams), 6)),
    doubtful,
  };
}
