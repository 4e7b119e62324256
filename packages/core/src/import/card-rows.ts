// A document's rows in the card's terms.
import { memoize, minBy, sortBy } from 'es-toolkit';
import { partPeriod, partsOf, type CardSpend, type CutCalendar, type Period } from '../card';
import { billedAmount, type CardReading, type CardRow } from '../document';
import type { Kurus } from '../money';
import { merchantOf } from './fingerprint';
import { aboutSameDay, indexBy, type Line } from './lines';
import { isStorableCardRow } from './card-row-form';
import { asked, type PlanAnswers, type PlanQuestion } from './questions';

export interface BilledRow extends CardRow {
  /** Negative for a payment or a refund. */
  billed: Kurus;
  period: Period;
  merchant: string;
  /** The document bills the parts `from` to `to`. A row with no count is billed once. */
  plan?: { from: number; to: number; parts: number };
}

/** Within a kuruş a part, since banks differ on where the remainder goes. */
export const isSamePart = (a: Kurus, b: Kurus, parts: number) => Math.abs(a - b) <= parts;

/** Within a lira a part, for the banks that bill whole lira. */
export const isRoughlySamePart = (a: Kurus, b: Kurus, parts: number) =>
  isSamePart(a, b, Math.max(parts, Math.min(parts * 100, Math.abs(a) / 10)));

export const isWholeOf = ({ billed, parts = 1 }: BilledRow, { amount }: CardSpend) =>
  Math.abs(amount - billed * parts) <= parts * (parts - 1);

export const billedLines = (lines: readonly Line<CardRow>[], periodOf: (row: CardRow) => Period) =>
  lines.map(({ row, ...line }): Line<BilledRow> => ({
    ...line,
    heldBack: isStorableCardRow(row) ? undefined : 'faulty',
    row: {
      ...row,
      date: row.purchaseDate ?? row.date,
      billed: billedAmount(row),
      period: periodOf(row),
      merchant: merchantOf(row.description),
    },
  }));

/** A principal rises by the month's rate. */
const MOST_RISE = 1.1;

/** Strings together the rows that could be running parts of one plan, and gives each row's run. */
function runsOf(rows: readonly BilledRow[], bearsPurchaseDate: (row: BilledRow) => boolean) {
  const runOf = new Map<BilledRow, BilledRow[]>();
  const counted = rows.filter(({ parts = 1 }) => parts > 1);
  const slot = ({ merchant, parts, kind, part = 1 }: BilledRow, step = 0) =>
    [merchant, parts, kind, part + step].join();
  const rowsAt = indexBy(counted, (row) => slot(row));
  const rises = (from: BilledRow, to: BilledRow) =>
    to.billed / from.billed > 1 && to.billed / from.billed < MOST_RISE;

  for (const row of sortBy(counted, [({ part = 1 }) => part])) {
    const fitting = rowsAt(slot(row, -1)).filter((before) => {
      const run = runOf.get(before) ?? [];
      const isDated = bearsPurchaseDate(row);
      if (run[run.length - 1] !== before || (isDated && before.date !== row.date)) return false;
      if (isRoughlySamePart(before.billed, row.billed, row.parts ?? 1)) return true;
      // With no date to go by, two rising amounts may be chance. Three are a schedule.
      const goesOn = run.length > 1 || rowsAt(slot(row, 1)).some((next) => rises(row, next));
      return rises(before, row) && (isDated || goesOn);
    });
    const before = minBy(fitting, ({ billed }) => Math.abs(billed - row.billed));
    const run = (before && runOf.get(before)) ?? [];
    run.push(row);
    runOf.set(row, run);
  }
  return runOf;
}

/** People name a plan after what they bought, so it could be any merchant's. */
const TYPED = '*';

interface PlanContext extends Pick<CardReading, 'partsDatedBy'> {
  spends: readonly CardSpend[];
  calendar: CutCalendar;
  answers?: PlanAnswers;
}

/**
 * Says which parts of a plan each row stands for. Like rows with running part numbers are one
 * plan billed at once, whose first row stands for it, or else a like plan begun every month.
 */
export function withPlans(
  lines: readonly Line<BilledRow>[],
  { spends, calendar, partsDatedBy, answers }: PlanContext
) {
  const rows = lines.map(({ row }) => row);
  const bearsPurchaseDate = (row: BilledRow) =>
    partsDatedBy === 'purchase' ||
    row.purchaseDate !== undefined ||
    ((row.part ?? 1) > 1 && calendar.periodOf(row.date) < row.period);
  const runOf = runsOf(
    lines.flatMap(({ row, heldBack }) => (!heldBack && row.kind !== 'payment' ? row : [])),
    bearsPurchaseDate
  );
  const refunded = new Set(rows.flatMap((row) => (row.kind === 'refund' ? row.merchant : [])));
  const plansAt = indexBy(
    spends.filter(({ instalments }) => instalments > 1),
    ({ description, importBatchId }) => (importBatchId ? merchantOf(description) : TYPED)
  );
  const fallsDue = ({ billed, part = 1, parts = 1, period }: BilledRow, spend: CardSpend) =>
    spend.instalments === parts &&
    partPeriod(spend, 1, calendar) + part - 1 === period &&
    Math.abs(Math.log((partsOf(spend)[part - 1]?.amount ?? 0) / billed)) < Math.log(MOST_RISE);
  const planOf = (row: BilledRow) =>
    [...plansAt(row.merchant), ...plansAt(TYPED)].find((spend) => fallsDue(row, spend));
  const questions: PlanQuestion[] = [];

  const isOnePlan = memoize((run: readonly BilledRow[]) => {
    const [first, ...later] = run;
    const last = later[later.length - 1];
    if (!first || !last) return false;
    if (bearsPurchaseDate(last)) return true;
    const hasOwnPlan = (row: BilledRow) => {
      const plan = planOf(row);
      return plan && !(first.part === 1 && !plan.importBatchId && aboutSameDay(first, plan));
    };
    if (last.part !== last.parts || later.some(hasOwnPlan)) return false;
    const lastStatementIsIn = calendar.printed(first.period - 1)?.importBatchId;
    if (refunded.has(first.merchant) || lastStatementIsIn) return true;
    const id = [first.merchant, first.parts, first.billed].join();
    const isLikelyOne = (first.part ?? 1) > 1 || first.billed !== last.billed;
    const topic = { about: 'severalParts', id, subject: first.description } as const;
    const known = planOf(first);
    if (known?.lastCut) return calendar.periodOfCut(known.lastCut) === first.period;
    const question = asked(topic, isLikelyOne ? 'onePlan' : 'separatePlans', answers);
    questions.push(question);
    return question.answer === 'onePlan';
  });

  const planned = lines.map((line): Line<BilledRow> => {
    const { row } = line;
    const { part = 1, parts = 1 } = row;
    const run = runOf.get(row);
    if (!run) return line;
    const own = isOnePlan(run) ? run : [row];
    return {
      ...line,
      row: { ...row, plan: { from: part, to: own[own.length - 1]?.part ?? 1, parts } },
      duplicate: own[0] === row ? undefined : 'recorded',
    };
  });
  return { lines: planned, questions };
}
