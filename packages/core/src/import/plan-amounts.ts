// What a plan's parts come to, as its statements show them one by one.
import { isEqual, range, sum } from 'es-toolkit';
import {
  bearsInterest,
  evenParts,
  partPeriod,
  partsOf,
  type CardSpend,
  type CutCalendar,
} from '../card';
import { MAX_KURUS, toKurus, type Kurus } from '../money';
import { isRoughlySamePart, type BilledRow } from './card-rows';

type Seen = [part: number, amount: Kurus];

/** Banks put the remainder on the first or the last part, and a principal rises at a steady rate. */
function guessedPart(part: number, seen: readonly Seen[], count: number): Kurus {
  const [before, [last, latest] = [0, 0]] = [seen[seen.length - 2], seen[seen.length - 1]];
  if (before && !isRoughlySamePart(before[1], latest, count)) {
    const growth = (latest / before[1]) ** (1 / (last - before[0]));
    if (growth > 1) return Math.round(latest * growth ** (part - last));
  }
  const middle = seen.filter(([no]) => no > 1 && no < count).pop();
  return middle?.[1] ?? (before && Math.abs(before[1]) < Math.abs(latest) ? before[1] : latest);
}

function fromStatements(spend: CardSpend, row: BilledRow, calendar: CutCalendar) {
  const { instalments, settledParts = 0 } = spend;
  const wasListed = (no: number) =>
    no === settledParts + 1 ||
    (no > settledParts && calendar.printed(partPeriod(spend, no, calendar))?.importBatchId);
  const seen = partsOf(spend).flatMap(({ amount }, index): Seen[] => {
    const no = index + 1;
    if (no === row.part) return [[no, row.billed]];
    return wasListed(no) ? [[no, amount]] : [];
  });
  const known = new Map(seen);
  return range(1, instalments + 1).map((no) => known.get(no) ?? guessedPart(no, seen, instalments));
}

/** The price is known, so what one part gains the first or the last one gives up. */
function fromTotal(
  { amount, instalments }: Pick<CardSpend, 'amount' | 'instalments'>,
  { part = 1, billed }: BilledRow
) {
  const others = instalments - 1;
  const takesRemainder = Math.abs(billed * instalments) > Math.abs(amount);
  if (takesRemainder && part === 1) return [billed, ...evenParts(amount - billed, others)];
  if (takesRemainder && part === instalments)
    return [...evenParts(amount - billed, others), billed];
  const level = Array<Kurus>(others).fill(billed);
  const rest = amount - billed * others;
  return part === 1 ? [...level, rest] : [rest, ...level];
}

const unlessEven = (parts: Kurus[]) =>
  isEqual(parts, evenParts(sum(parts), parts.length)) ? undefined : parts;

/** A new plan costs its printed price, unless the row was corrected to something else. */
export function amountsOfNew(row: BilledRow, instalments: number) {
  const amount = Math.sign(row.billed) * toKurus(row.purchaseAmount ?? 0);
  return amount &&
    instalments > 1 &&
    isRoughlySamePart(row.billed, amount / instalments, instalments)
    ? { amount, partAmounts: unlessEven(fromTotal({ amount, instalments }, row)) }
    : { amount: row.billed * instalments, partAmounts: undefined };
}

/** A plan typed in midway may have been given by one part, unless it is no multiple of a part. */
const hasTypedPrice = (spend: CardSpend) =>
  !spend.importBatchId &&
  (!spend.settledParts || (!spend.partAmounts && spend.amount % spend.instalments !== 0));

/** The plan with the row's part at the row's amount. */
export function withPartAmount(spend: CardSpend, row: BilledRow, calendar: CutCalendar): CardSpend {
  const recorded = partsOf(spend)[(row.part ?? 0) - 1]?.amount;
  if (spend.instalments === 1 || bearsInterest(spend) || (recorded ?? row.billed) === row.billed)
    return spend;
  const parts = hasTypedPrice(spend) ? fromTotal(spend, row) : fromStatements(spend, row, calendar);
  const amount = sum(parts);
  if (Math.abs(amount) > MAX_KURUS || parts.some((part) => part * amount <= 0)) return spend;
  return { ...spend, amount, partAmounts: unlessEven(parts) };
}
