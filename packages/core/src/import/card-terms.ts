// What a statement tells of the card's limit and cut day.
import { maxBy, sortBy, takeRight } from 'es-toolkit';
import { dayOfMonth, daysBetween, monthOf, type Day } from '../calendar';
import {
  cutCalendar,
  cycleOfDates,
  MAX_EARLIER_TERMS,
  withTerms,
  type Card,
  type CardAccount,
} from '../card';
import { asked, type PlanAnswers } from './questions';
import type { StatementFigures } from './statement-effect';

/** A cut moves this far for holidays and short months. Further off, the cut day is another. */
const MOST_DRIFT_DAYS = 7;

/** Whether the user may have set the limit since this cut, rather than an earlier statement. */
function limitIsNewer({ card, printed }: CardAccount, cutDate: Day) {
  const newest = maxBy(
    printed.filter(({ limit }) => limit),
    (statement) => Date.parse(statement.cutDate)
  );
  const isTouched = card.addedOn > cutDate || card.updatedAt.slice(0, 10) > cutDate;
  return isTouched && newest?.limit !== card.limit;
}

/** Gives the card the cut day that each of its statements shows, so that each keeps its month. */
function withCutDaysOf(card: Card, statements: readonly StatementFigures[], isCurrent: boolean) {
  const sorted = sortBy(statements, ['cutDate']);
  const ends = sorted.filter(({ cutDate }, index) => {
    const next = sorted[index + 1]?.cutDate;
    if (!next) return true;
    const moved = Math.abs(dayOfMonth(next) - dayOfMonth(cutDate));
    return moved > MOST_DRIFT_DAYS && monthOf(next) !== monthOf(cutDate);
  });
  const current = isCurrent ? ends.pop() : undefined;
  const months = sorted.map(({ cutDate }) => monthOf(cutDate));
  const outside = (card.earlierTerms ?? []).filter(
    ({ until }) =>
      months.every((month) => monthOf(until) < month) ||
      months.every((month) => monthOf(until) > month)
  );
  const shown = ends.map((last) => ({
    ...cycleOfDates(last),
    limit: last.limit ?? card.limit,
    until: last.cutDate,
  }));
  const earlierTerms = takeRight(sortBy([...outside, ...shown], ['until']), MAX_EARLIER_TERMS);
  return {
    ...card,
    ...(current && cycleOfDates(current)),
    earlierTerms: earlierTerms.length > 0 ? earlierTerms : undefined,
  };
}

export function termsEffect(
  account: CardAccount,
  figures: StatementFigures,
  answers?: PlanAnswers
) {
  const { printed } = account;
  const { cutDate } = figures;
  const usual = cutCalendar(account.card);
  const drift = Math.abs(daysBetween(cutDate, usual.cutDate(usual.periodOfCut(cutDate))));
  // A statement typed in under a wrong cut day is off by as much.
  const newer = printed.filter(
    (other) =>
      daysBetween(cutDate, other.cutDate) >
      Math.max(other.importBatchId ? 0 : drift, MOST_DRIFT_DAYS)
  );
  const imported = printed.filter(({ importBatchId }) => importBatchId);
  const isCurrent = newer.every(({ importBatchId }) => importBatchId);
  const card: Card =
    drift > MOST_DRIFT_DAYS
      ? withCutDaysOf(account.card, [...imported, figures], isCurrent)
      : account.card;
  const isOutdated = newer.length > 0;
  const { limit = card.limit } = figures;
  if (isOutdated || card.sharesLimitWith || limit === card.limit)
    return { card, questions: [], isOutdated };

  const amounts = { typed: card.limit, printed: limit };
  const questions = limitIsNewer(account, cutDate)
    ? [asked({ about: 'limit', id: 'limit', amounts }, 'typedLimit', answers)]
    : [];
  if (questions[0]?.answer === 'typedLimit') return { card, questions };
  // A limit that no statement bore out was mistyped. Another has changed, and holds for the past.
  const { cutDate: cutOf, periodOfCut } = cutCalendar(card);
  const lastCut = cutOf(periodOfCut(cutDate) - 1);
  return {
    card: imported.length > 0 ? withTerms(card, { limit }, lastCut) : { ...card, limit },
    questions,
  };
}
