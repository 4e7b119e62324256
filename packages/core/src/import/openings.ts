// An opening position stands for the part of a holding's history that no document has shown.
import { bookAfter, type Book } from '../book';
import { addDays, type Day } from '../calendar';
import { fixedToDecimal, parseFixed } from '../money';
import { heldOvernight, positionsOf, type Position } from '../portfolio';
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
        transaction.importBatchId === opening.importBatchId && transaction.id !== opening.id
    )?.transaction.date;
    const until = documentStart && documentStart > opening.date ? documentStart : opening.date;
    const explained = heldAfter(after, until) - heldAfter(before, until);
    if (explained <= 0n) continue;
    const left = parseFixed(opening.quantity ?? '0') - explained;
    holdingIds.add(opening.holdingId);
    replaced.push(
      left > 0n
        ? put('Transaction', { ...opening, quantity: fixedToDecimal(left), total: undefined })
        : remove('Transaction', opening.id)
    );
  }
  return { writes: replaced, holdingIds };
}
