// Metal is held by the gram or the coin, and also listed by the bar, the kilo and the ounce.
import type { Asset } from '@kesedar/core/document';
import { unitOf } from '@kesedar/core/market';
import { Big, toDecimal } from '@kesedar/core/money';
import { GRAMS_PER_OUNCE } from '../../market/quotes/units';
import { LIRA } from '../layout/figures';
import type { Table } from '../layout/headers';
import { joinCells } from '../layout/lines';
import { inColumn, type Row } from '../layout/rows';
import { gramsNamedIn, isMetal, metalAsset, namesUnlistedSize } from './metals';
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
function printedUnit({ lines }: Row<TradeKey>, { columns }: Table<TradeKey>) {
  const alone = lines
    .flatMap(({ placed }) => placed)
    .filter(({ role, folded }) => !role && UNIT.exec(folded)?.[0] === folded);
  const headings = columns.filter(({ role }) => role === 'quantity');
  return UNIT.exec(joinCells([inColumn(lines, 'quantity'), ...alone, ...headings]).folded)?.[0];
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
export function weighed<Listed extends Counted>(
  listed: Listed,
  row: Row<TradeKey>,
  table: Table<TradeKey>
) {
  const name = () => joinCells([inColumn(row.lines, 'symbol'), inColumn(row.lines, 'name')]).folded;
  const {
    grams = 1,
    coin,
    doubtful = false,
  } = isMetal(listed.symbol) ? measureOf(listed, name(), printedUnit(row, table)) : {};
  if (grams === 1)
    return { held: { ...listed, ...coin }, priceOf: (price: number) => price, doubtful };
  return {
    held: { ...listed, quantity: Number(toDecimal(new Big(listed.quantity).times(grams), 8)) },
    priceOf: (price: number) => Number(toDecimal(new Big(price).div(grams), 6)),
    doubtful,
  };
}
