// What a statement says apart from its rows.
import { cardAccount, cutCalendar, printedStatementId, type Card, type CardBook } from '../card';
import { put, type FieldsOf, type Write } from '../record';
import type { CardReview } from './card-plan';
import { billedLines, type BilledRow } from './card-rows';
import { termsEffect } from './card-terms';
import type { CardDocument } from './card-writes';
import type { Line } from './lines';
import type { PlanQuestion } from './questions';

export type StatementFigures = Omit<FieldsOf<'CardStatement'>, 'cardId'>;

export interface CardEffect {
  card: Card;
  lines: Line<BilledRow>[];
  document: Omit<CardDocument, 'cardId' | 'marksOf' | 'refunded'>;
  writes: Write[];
  questions: PlanQuestion[];
  /** A plan that is not among its rows was not billed. */
  isItemised?: boolean;
}

export function statementEffect(
  book: CardBook,
  review: CardReview<StatementFigures>,
  batchId: string
): CardEffect {
  const { figures, lines } = review;
  const { cutDate } = figures;
  const account = cardAccount(book, review.card);
  const { printed } = account;
  const { card, questions, isOutdated } = termsEffect(account, figures, review.answers);

  const id = printedStatementId({ card, printed }, cutDate);
  const importBatchId = printed.find((other) => other.id === id)?.importBatchId ?? batchId;
  const statement = { ...figures, id, importBatchId, cardId: card.id, updatedAt: card.updatedAt };
  const calendar = cutCalendar(card, [...printed.filter((other) => other.id !== id), statement]);
  return {
    card,
    lines: billedLines(lines, () => calendar.periodOfCut(cutDate)),
    document: { calendar, cutDate, overrules: importBatchId === batchId, isOutdated },
    writes: [put('CardStatement', statement)],
    questions,
    isItemised: lines.length > 0,
  };
}
