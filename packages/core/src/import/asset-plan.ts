import { compact, countBy, sortBy, uniq } from 'es-toolkit';
import { bookAfter, type Book } from '../book';
import { addDays, localDay } from '../calendar';
import { isSecurity } from '../market';
import { Big, fixedToDecimal, toDecimal, type Decimal } from '../money';
import {
  describeStep,
  heldOvernight,
  kindOf,
  planTransactions,
  positionsOf,
  type NewTransaction,
  type Position,
} from '../portfolio';
import { MAX_LABEL_LENGTH, put, withFields, type Write } from '../record';
import { judgeAssetLines, type AssetLine } from './asset-lines';
import { termsOfRow, type AssetRow } from './asset-rows';
import type { ImportContext } from './batch';
import { confirmedBy, importMarker, indexBy, type Line } from './lines';
import { OPENING, planOpeningsReplaced, restOfListed, shortfallOf } from './openings';

export interface AssetReview {
  /** The account of the rows that name none. */
  place?: string;
  lines: readonly Line<AssetRow>[];
}

interface Entry extends NewTransaction {
  line: AssetLine;
}

/** Whether later days come first, or `undefined` when all are of one day. */
function runsBackwards(lines: readonly AssetLine[]) {
  const first = lines[0]?.row.date;
  const next = lines.find(({ row }) => row.date !== first)?.row.date;
  return first && next ? first > next : undefined;
}

/** One day's trades replay in order of entry, so a list printed newest first is entered backwards. */
function oldestFirst(lines: readonly AssetLine[]) {
  const linesOf = indexBy(lines, ({ holding }) => holding.instrumentId);
  const allBackwards = runsBackwards(lines);
  return uniq(lines.map(({ holding }) => holding.instrumentId))
    .map(linesOf)
    .flatMap((own) => ((runsBackwards(own) ?? allBackwards) ? [...own].reverse() : own));
}

const positionsById = (book: Book) =>
  new Map(positionsOf(book).map((position) => [position.holding.id, position]));

function entriesOf(book: Book, lines: readonly AssetLine[], batchId: string): Entry[] {
  const marksOf = importMarker(book.Transaction, batchId);
  const positions = positionsById(book);
  return oldestFirst(lines)
    .filter(({ included }) => included)
    .map((line) => {
      const { row, holding, replaces } = line;
      const { id, fingerprint, importBatchId } = replaces ?? marksOf(line);
      const terms = withFields(termsOfRow(row), { fingerprint, importBatchId });
      if (replaces?.date === row.date)
        Object.assign(terms, { usdTry: replaces.usdTry, eurTry: replaces.eurTry });
      if (row.side === 'opening' || row.side === 'held') terms.fingerprint = OPENING;
      if (row.side === 'held')
        Object.assign(terms, restOfListed(terms, positions.get(line.holdingId)));
      return withFields(row.exported ?? {}, { id, holding, terms, line });
    });
}

/** It adds just the shares that were received, also when an older purchase turns up later. */
function bonusRatio(held: Decimal, received: number) {
  const after = new Big(held).plus(received);
  const factor = toDecimal(after.div(held), 7);
  const ratio = after.eq(new Big(held).times(factor))
    ? { factor }
    : { factor: toDecimal(after), divisor: held };
  return { ...ratio, appliesTo: held };
}

/** Enters the rows, but for each dividend and bonus issue of something that was not held. */
function enter(book: Book, entries: readonly Entry[], now: number) {
  const recordsOf = indexBy(entries, ({ holding }) => holding.instrumentId);
  const resolved = new Map<Entry, Entry | undefined>();
  const kept = (some: readonly Entry[]) =>
    some.flatMap((entry) => (resolved.has(entry) ? (resolved.get(entry) ?? []) : entry));
  const replayed = (some: readonly Entry[]) => {
    const writes = planTransactions(book, kept(some), now);
    const openings = planOpeningsReplaced(book, writes);
    const all = [...writes, ...openings.writes];
    return { writes: all, openings, positions: positionsById(bookAfter(book, all)) };
  };
  const ofSide = (side: AssetRow['side']) => entries.filter(({ line }) => line.row.side === side);

  for (const bonus of sortBy(ofSide('bonus'), [({ terms }) => terms.date])) {
    const { holding, terms, line } = bonus;
    const { positions } = replayed(recordsOf(holding.instrumentId));
    const held = heldOvernight(positions.get(line.holdingId)?.steps ?? [], terms.date);
    const ratio = held > 0n && bonusRatio(fixedToDecimal(held), line.row.quantity ?? 0);
    resolved.set(bonus, ratio ? { ...bonus, terms: { ...terms, ...ratio } } : undefined);
  }
  const entered = replayed(entries);
  const unearned = ofSide('dividend').filter(
    ({ line }) => !entered.positions.get(line.holdingId)?.steps.some((step) => step.quantity > 0n)
  );
  for (const dividend of unearned) resolved.set(dividend, undefined);
  const unheld = [...resolved].flatMap(([{ line }, entry]) => (entry ? [] : line));
  return { ...(unearned.length > 0 ? replayed(entries) : entered), unheld: new Set(unheld) };
}

/** A typed record takes the fingerprint of its row, so it absorbs none of another document. */
const confirmations = (lines: readonly AssetLine[]) =>
  lines.flatMap((line): Write[] => {
    const known = confirmedBy(line);
    if (!known || known.fingerprint || line.row.exported) return [];
    return [put('Transaction', { ...known, fingerprint: line.fingerprint })];
  });

const MOST_CODES = 4;

function subjectOf(lines: readonly AssetLine[]) {
  const codes = uniq(
    lines.map(({ row, holding: { instrumentId } }) =>
      isSecurity(instrumentId) ? row.symbol : instrumentId
    )
  );
  const more = codes.length > MOST_CODES ? [`+${codes.length - MOST_CODES}`] : [];
  return [...codes.slice(0, MOST_CODES), ...more].join(', ').slice(0, MAX_LABEL_LENGTH);
}

function openingFor(position: Position, lines: readonly AssetLine[]): AssetRow[] {
  const [first] = sortBy(lines, [({ row }) => row.date]);
  const quantity = shortfallOf(position);
  if (!first || quantity === 0) return [];
  const { symbol, physical, bank, currency, date } = first.row;
  const { instrumentId } = position.holding;
  const asset = { symbol, instrumentId, physical, bank, currency };
  return [{ ...asset, side: 'opening', quantity, date: addDays(date, -1) }];
}

/** What a document about holdings would add. Rates are left pending, and fill in like any other. */
export function planAssets(book: Book, review: AssetReview, { batchId, now }: ImportContext) {
  const judged = judgeAssetLines(book, review.lines, review.place, localDay(now));
  const entries = entriesOf(book, judged, batchId);
  const touched = uniq(
    entries.flatMap(({ line, terms }) => compact([line.holdingId, terms.toHoldingId]))
  );
  const asPrinted = enter(book, entries, now);
  // Where the printed order sells what is not held, the day's purchases must have come first.
  const isShort = touched.flatMap((id) => asPrinted.positions.get(id) ?? []).some(shortfallOf);
  const { writes, positions, openings, unheld } = isShort
    ? enter(book, sortBy(entries, [({ terms }) => terms.side === 'sell']), now)
    : asPrinted;

  const taken = entries.filter(({ line }) => !unheld.has(line));
  const linesIn = indexBy(
    taken.map(({ line }) => line),
    ({ holdingId }) => holdingId
  );
  const changed = touched.flatMap((id) => positions.get(id) ?? []);
  const steps = new Map(
    changed.flatMap((it) => it.steps.map((step) => [step.transaction.id, step]))
  );
  const stepOf = new Map(taken.map(({ line, id }) => [line, steps.get(id)]));
  const before = positionsById(book);

  function withFundKind(write: Write): Write {
    const equityHeavy =
      write.entity === 'Holding' ? linesIn(write.id)[0]?.row.exported?.equityHeavy : undefined;
    return equityHeavy === undefined ? write : { ...write, data: { ...write.data, equityHeavy } };
  }

  const confirmed = confirmations(judged);
  const concerned = judged.filter((line) => line.included || confirmedBy(line));
  return {
    subject: subjectOf(concerned),
    targets: uniq([
      ...changed.map(({ holding }) => holding.id),
      ...confirmed.map(({ data }) => String(data?.holdingId)),
    ]),
    writes: [...writes.map(withFundKind), ...confirmed],
    lines: judged.map((line): AssetLine & { realisedTry?: Decimal | null } => {
      if (unheld.has(line)) return { ...line, heldBack: 'unheld', included: false };
      const sale = line.row.side === 'sell' ? stepOf.get(line) : undefined;
      return sale && sale.quantity >= 0n
        ? { ...line, realisedTry: describeStep(sale).realised.TRY }
        : line;
    }),
    missingOpenings: changed.flatMap((it) => openingFor(it, linesIn(it.holding.id))),
    outcome: changed.map(({ holding, quantity }) => ({
      holding,
      before: fixedToDecimal(before.get(holding.id)?.quantity ?? 0n),
      after: fixedToDecimal(quantity),
      rows: countBy(linesIn(holding.id), ({ row }) =>
        row.exported ? kindOf(row.exported.terms) : row.side
      ),
      replacesOpening: openings.holdingIds.has(holding.id),
    })),
  };
}

export type AssetPlan = ReturnType<typeof planAssets>;
