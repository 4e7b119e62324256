// An opening position stands for the part of a holding's history that no document has shown.
import { bookAfter, type Book } from '../book';
import { addDays, type Day } from '../calendar';
import {
  divide,
  fixedToDecimal,
  parseFixed,
  toDecimal,
  type Amount,
  type Currency,
  type Fixed,
} from '../money';
import {
  grossOf,
  heldOvernight,
  positionsOf,
  type Position,
  type Transaction,
  type TransactionTerms,
} from '../portfolio';
import { put, remove, type Write } from '../record';

/** The fingerprint of every opening position, which repeats no row. */
export const OPENING = 'opening';

export const heldAfter = (position: Position | undefined, day: Day) =>
  heldOvernight(position?.steps ?? [], addDays(day, 1));

/** How much more would have to be held from the start for every sale to be covered. */
export function shortfallOf({ steps }: Position) {
  const lowest = steps.reduce((low, { quantity }) => (quantity < low ? quantity : low), 0n);
  return Number(fixedToDecimal(-lowest));
}

function costAfter(position: Position | undefined, day: Day, currency: Currency): Amount {
  const last = position?.steps.findLast(({ transaction }) => transaction.date <= day);
  return last ? last.cost[currency] : 0n;
}

const storable = (value: Fixed) => toDecimal(fixedToDecimal(value));

/** With no cost known or left for them, the units keep the price that they had. */
function sized(units: Fixed, cost: Amount) {
  const quantity = fixedToDecimal(units);
  return cost !== null && cost > 0n
    ? { quantity, unitPrice: storable(divide(cost, units)), total: storable(cost) }
    : { quantity, total: undefined };
}

/** What a row of a list of holdings gives beyond the records: the other units, at the other cost. */
export function restOfListed(listed: TransactionTerms, position: Position | undefined) {
  const held = heldAfter(position, listed.date);
  if (held === 0n) return {};
  const known = listed.side === 'buy' ? costAfter(position, listed.date, listed.currency) : null;
  const cost = known === null ? null : grossOf(listed) - known;
  return sized(parseFixed(listed.quantity ?? '0') - held, cost);
}

/** What a list's opening, less `explained` units, must cost for its day to end on `printed`. */
function costLeft(opening: Transaction, { steps }: Position, explained: Fixed, printed: Fixed) {
  const { id, date, currency, fee = '0' } = opening;
  let cost = printed;
  // Backwards through the trades of its day that were entered after it.
  for (let at = steps.findLastIndex((step) => step.transaction.date <= date); at >= 0; at -= 1) {
    const [step, previous] = [steps[at], steps[at - 1]];
    const [to, from] = [step?.cost[currency] ?? null, previous ? previous.cost[currency] : 0n];
    if (!step || to === null || from === null) break;
    if (step.transaction.id === id) return cost - from - parseFixed(fee);
    const held = step.quantity - explained;
    if (held <= 0n) break;
    cost = to < from ? (cost * (held - step.change)) / held : cost - (to - from);
  }
  return null;
}

/** Takes off each opening position what these writes show to have been held by then. */
export function planOpeningsReplaced(book: Book, writes: readonly Write[]) {
  const touched = new Set(writes.map(({ data }) => data?.holdingId));
  const openings = book.Transaction.filter(
    ({ fingerprint, holdingId }) => fingerprint === OPENING && touched.has(holdingId)
  ).sort((a, b) => Date.parse(a.date) - Date.parse(b.date));

  const replaced: Write[] = [];
  const holdingIds = new Set<string>();
  for (const opening of openings) {
    const older = writes.filter(
      ({ data }) => data?.fingerprint !== OPENING || String(data.date) < opening.date
    );
    const [before, after] = [book, bookAfter(book, [...older, ...replaced])].map((records) =>
      positionsOf(records).find(({ holding }) => holding.id === opening.holdingId)
    );
    // It stands for all that came before its own document.
    const documentStart = before?.steps.find(
      ({ transaction }) =>
        transaction.importBatchId === opening.importBatchId && transaction.fingerprint !== OPENING
    )?.transaction.date;
    const until = documentStart && documentStart > opening.date ? documentStart : opening.date;
    const explained = heldAfter(after, until) - heldAfter(before, until);
    // A list comes with no trades and prints its cost. For a sale, the cost was only typed.
    const isPrinted = opening.side === 'buy' && !documentStart;
    const printed = isPrinted ? costAfter(before, until, opening.currency) : null;
    const isRepriced = printed !== null && printed !== costAfter(after, until, opening.currency);
    if (explained < 0n || (explained === 0n && !isRepriced)) continue;
    const cost = after && printed !== null ? costLeft(opening, after, explained, printed) : null;
    const left = parseFixed(opening.quantity ?? '0') - explained;
    if (explained > 0n) holdingIds.add(opening.holdingId);
    replaced.push(
      left > 0n
        ? put('Transaction', { ...opening, ...sized(left, cost) })
        : remove('Transaction', opening.id)
    );
  }
  return { writes: replaced, holdingIds };
}
