// Which of a document's rows are recorded already, and the holding that each belongs to.
import { memoize, once, sortBy, uniq } from 'es-toolkit';
import type { Book } from '../book';
import { daysBetween, type Day } from '../calendar';
import { parseFixed, toDecimal } from '../money';
import {
  holdingIdOf,
  placeOf,
  positionsOf,
  type HoldingKey,
  type Position,
  type Transaction,
  type TransactionTerms,
} from '../portfolio';
import { withFields } from '../record';
import { faultOfAssetRow } from './asset-row-form';
import { holdingOfAsset, termsOfRow, type AssetRow } from './asset-rows';
import {
  byFingerprint,
  indexBy,
  indexByDay,
  isIncluded,
  judgeLines,
  type JudgedLine,
  type Line,
  type Matcher,
} from './lines';
import { heldAfter } from './openings';

/** A dividend is paid, and a bonus issue registered, up to weeks after the price shows it. */
const EVENT_LEEWAY_DAYS = 21;

export interface AssetLine extends JudgedLine<AssetRow, Transaction> {
  holding: HoldingKey;
  holdingId: string;
}

type Filing = (row: AssetRow) => HoldingKey;

/** The holding that a row names. Rows that name the same one get the same object. */
function filingOf(book: Book, documentPlace = ''): Filing {
  const named = new Map<string, HoldingKey>();
  const place = memoize((name: string) => placeOf(name, book.Holding) || undefined);
  return memoize((row: AssetRow) => {
    const { instrumentId, symbol, currency, physical, exported } = row;
    const bank = place(row.bank ?? documentPlace);
    const key = JSON.stringify(
      exported?.holding ?? [instrumentId, symbol, currency === 'USD', physical, bank]
    );
    const holding = named.get(key) ?? exported?.holding ?? { ...holdingOfAsset(row), bank };
    named.set(key, holding);
    return holding;
  });
}

function assetMatchers(book: Book, namedBy: Filing): Matcher<AssetRow, Transaction>[] {
  const holdings = new Map(book.Holding.map((holding) => [holding.id, holding]));
  function isItsHolding(row: AssetRow, { holdingId }: Transaction) {
    const [held, named] = [holdings.get(holdingId), namedBy(row)];
    return held?.instrumentId === named.instrumentId && isItsPlace(row, holdingId);
  }
  function isItsPlace(row: AssetRow, holdingId: string) {
    const [held, named] = [holdings.get(holdingId)?.bank, namedBy(row).bank];
    return !held || !named || held === named;
  }
  const fingerprinted = byFingerprint(book.Transaction);
  const sizeOf = ({ side, quantity }: Pick<Transaction, 'side' | 'quantity'>) =>
    `${side} ${Number(quantity)}`;
  const tradesOf = indexByDay(book.Transaction, sizeOf);
  const eventsOf = indexBy(
    book.Transaction.filter(({ quantity }) => !quantity),
    ({ holdingId }) => holdings.get(holdingId)?.instrumentId
  );

  function resembling({ row }: Line<AssetRow>) {
    const terms = termsOfRow(row);
    if (row.side === 'held' || row.side === 'opening') return [];
    const alike = terms.quantity
      ? tradesOf(row, sizeOf(terms)).filter(
          (known) => !known.fingerprint || Number(known.unitPrice) === row.unitPrice
        )
      : eventsOf(namedBy(row).instrumentId).filter(
          // A dividend that the app found gives way to the one that was really paid.
          ({ side, date, actionId }) =>
            !(actionId && side === 'dividend') &&
            side === terms.side &&
            Math.abs(daysBetween(date, row.date)) <= EVENT_LEEWAY_DAYS
        );
    return alike.filter((known) => isItsHolding(row, known));
  }
  const dealOf = ({ side, date, quantity, total, unitPrice, factor }: TransactionTerms) =>
    [side, date, ...[quantity, total ?? unitPrice, factor].map(Number)].join();
  const recordsOf = once(() => indexBy(book.Transaction, dealOf));
  const exportedFrom = ({ row }: Line<AssetRow>) =>
    (row.exported ? recordsOf()(dealOf(row.exported.terms)) : []).filter(
      ({ holdingId }) => holdingId === holdingIdOf(namedBy(row))
    );

  return [
    ['recorded', exportedFrom],
    ['recorded', (line) => fingerprinted(line).filter((it) => isItsPlace(line.row, it.holdingId))],
    ['probable', resembling],
    // An offering gives each account the same, but the user may also have moved the holding.
    ['probable', fingerprinted],
  ];
}

const unitsOf = ({ quantity = 0 }: AssetRow) => parseFixed(toDecimal(quantity));

/** Whether the rows sell, earn on or list units that the position has and they did not buy. */
function needUnitsOf(position: Position, rows: readonly AssetRow[]) {
  let [own, hasBought] = [0n, false];
  for (const row of sortBy(rows, ['date', ({ side }) => side !== 'buy'])) {
    if (row.side === 'opening') continue;
    if (row.side === 'held') {
      const held = heldAfter(position, row.date);
      return held > 0n && held <= unitsOf(row);
    }
    if (!hasBought && row.side !== 'buy') return heldAfter(position, row.date) > 0n;
    hasBought = true;
    if (row.side === 'split')
      own = (own * parseFixed(row.factor ?? 1)) / parseFixed(row.divisor || 1);
    else if (row.side !== 'dividend') own += row.side === 'sell' ? -unitsOf(row) : unitsOf(row);
    if (own < 0n) return heldAfter(position, row.date) > 0n;
  }
  return false;
}

/** A holding that only other documents filled may be another broker's, though it names none. */
function mayBeTheirs(position: Position | undefined, rows: readonly AssetRow[]) {
  if (!position) return false;
  const isTyped = position.steps.some(({ transaction: it }) => !it.importBatchId && !it.actionId);
  return isTyped || needUnitsOf(position, rows);
}

/**
 * Rows go where the user keeps those of them that are recorded. Else they join the user's only
 * holding of the thing, if they name no place, or it names none and may be theirs.
 */
function destinations(
  book: Book,
  lines: readonly JudgedLine<AssetRow, Transaction>[],
  namedBy: Filing
) {
  const linesOf = indexBy(lines, ({ row }) => namedBy(row));
  const named = uniq(lines.map(({ row }) => namedBy(row)));
  return memoize((key: HoldingKey) => {
    const isSameThing = ({ type, instrumentId }: HoldingKey) =>
      type === key.type && instrumentId === key.instrumentId;
    const [only, another] = book.Holding.filter(isSameThing);
    const isOneAccount = named.every((other) => !isSameThing(other) || other.bank === key.bank);
    const isRecordedThere = linesOf(key).some(({ match }) => match && match.holdingId === only?.id);
    const isTied = () =>
      !key.bank ||
      mayBeTheirs(
        positionsOf(book).find(({ holding }) => holding.id === only?.id),
        linesOf(key).map(({ row }) => row)
      );
    const isOpen = only && !another && !(only.bank && key.bank);
    const joins = isOpen && (isRecordedThere || (isOneAccount && isTied()));
    const holding = joins && !linesOf(key)[0]?.row.exported ? { ...key, bank: only.bank } : key;
    return { holding, holdingId: holdingIdOf(holding) };
  });
}

/** A list gives all that is held, so it is measured against the holding and not its records. */
function againstHolding(book: Book, line: AssetLine): AssetLine {
  const position = positionsOf(book).find(({ holding }) => holding.id === line.holdingId);
  const held = heldAfter(position, line.row.date);
  const missing = unitsOf(line.row) - held;
  if (held <= 0n || line.heldBack) return line;
  const judged: AssetLine =
    missing === 0n
      ? { ...line, duplicate: 'recorded' }
      : { ...line, heldBack: missing > 0n ? 'moreThanHeld' : 'lessThanHeld' };
  return { ...judged, included: missing > 0n && isIncluded(judged) };
}

export function judgeAssetLines(
  book: Book,
  lines: readonly Line<AssetRow>[],
  place: string | undefined,
  today: Day
): AssetLine[] {
  const namedBy = filingOf(book, place);
  const checked = lines.map((line): Line<AssetRow> => {
    const unlisted = line.unknownCode ? 'unlisted' : undefined;
    const fault = line.row.date > today ? 'faulty' : faultOfAssetRow(line.row);
    return withFields(line, { heldBack: fault ?? unlisted });
  });
  const judged = judgeLines(checked, assetMatchers(book, namedBy));
  const destinationOf = destinations(book, judged, namedBy);
  return judged.map((line) => {
    const filed = withFields(line, destinationOf(namedBy(line.row)));
    return line.row.side === 'held' ? againstHolding(book, filed) : filed;
  });
}
