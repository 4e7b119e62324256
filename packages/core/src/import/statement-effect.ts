// What a statement says apart from its rows.
import { cutCalendar, printedStatementId, type Card, type CardAccount } from '../card';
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

/** The statement of one of a card's balances, with the rows that it bills. */
export function printedEffect(
  account: CardAccount,
  figures: StatementFigures,
  lines: CardReview<StatementFigures>['lines'],
  batchId: string
) {
  const { card, currency, printed } = account;
  const { cutDate } = figures;
  const id = printedStatementId(account, cutDate);
  const importBatchId = printed.find((other) => other.id === id)?.importBatchId ?? batchId;
  const marks = { id, importBatchId, updatedAt: card.updatedAt };
  const statement = { ...figures, ...marks, cardId: card.id, currency };
  const calendar = cutCalendar(card, [...printed.filter((other) => other.id !== id), statement]);
  return {
    lines: billedLines(lines, () => calendar.periodOfCut(cutDate)),
    document: { calendar, cutDate, overrules: importBatchId === batchId },
    writes: [put('CardStatement', statement)],
  };
}

export function statementEffect(
  account: CardAccount,
  { figures, lines, answers }: CardReview<StatementFigures>,
  batchId: string
): CardEffect {
  const { card, questions, isOutdated } = termsEffect(account, figures, answers);
  const effect = printedEffect({ ...account, card }, figures, lines, batchId);
  return {
    ...effect,
    card,
    document: { ...effect.document, isOutdated },
    questions,
    isItemised: lines.length > 0,
  };
}
