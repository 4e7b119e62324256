import { partition, sumBy, uniqBy } from 'es-toolkit';
import { addDays } from '../calendar';
import { hasPassed, isOverdue } from './dues';
import type { DueList } from './months';
import { isOutgoing, liraTotalOf } from './sums';

export const SOON_DAYS = 7;

/**
 * Everything overdue, else everything due within a week, else all that falls on the next date.
 * Interest that the bank has already taken leads only when nothing is left to come.
 */
export function dueHeadline({ dues: listed, today, quotes }: DueList) {
  const [passed, coming] = partition(listed.filter(isOutgoing), (due) => hasPassed(due, today));
  const [overdue, taken] = partition(passed, (due) => isOverdue(due, today));
  const left = coming.length > 0 ? coming : taken;
  const weekEnd = addDays(today, SOON_DAYS);
  const spans = {
    overdue,
    soon: coming.filter(({ date }) => date <= weekEnd),
    next: left.filter(({ date }) => date === left[0]?.date),
  };
  const span =
    (['overdue', 'soon'] as const).find((span) => spans[span].length > 0) ?? ('next' as const);
  const dues = spans[span];
  const [first] = dues;
  if (!first) return undefined;
  const minimums = dues.map(({ unit, minimum }) => ({ unit, amount: minimum }));
  return {
    span,
    dues,
    first,
    ...liraTotalOf(dues, quotes),
    least: liraTotalOf(minimums, quotes).total,
    /** The share of the total that is a card's estimated interest, which no balance holds yet. */
    interest: sumBy(dues, (due) => (due.kind === 'card' ? due.interest : 0)),
    /** What falls due within the week besides, so that a small late payment hides no large one. */
    alsoSoon: span === 'overdue' ? liraTotalOf(spans.soon, quotes).total : 0,
  };
}

export type DueHeadline = NonNullable<ReturnType<typeof dueHeadline>>;

/** What each debt asks for next, in each of its currencies, earliest first. */
export const nextPayments = ({ dues }: Pick<DueList, 'dues'>) =>
  uniqBy(dues.filter(isOutgoing), ({ kind, debt, unit }) => `${kind}/${debt.id}/${unit}`);
