import { union, without } from 'es-toolkit';
import { daysBetween, type Day } from '../calendar';
import {
  cardAccount,
  cutCalendar,
  firstSeenAtPart,
  partAmount,
  printedStatementId,
  type Card,
  type CardSpend,
  type CutCalendar,
  type Period,
} from '../card';
import type { CardRow } from '../document';
import type { Kurus } from '../money';
import { put, type Book, type FieldsOf, type Write } from '../record';
import type { ImportPlan } from './batch';
import { judgeCardLines, type BilledRow } from './card-lines';
import { importedAs, type Line } from './lines';

/** How long before a cut a purchase may be made and still miss that statement. */
const POSTING_DAYS = 3;
const MOST_OTHER_NUMBERS = 20;

export type StatementFigures = Omit<FieldsOf<'CardStatement'>, 'cardId'> & { limit?: Kurus };
export interface SummaryFigures {
  asOf: Day;
  kind: NonNullable<Card['bankDebtKind']>;
  amount?: Kurus;
}

interface CardImport {
  /** One that is not among the records yet is created. */
  card: Card;
  numbers: readonly string[];
  figures: StatementFigures | SummaryFigures;
  lines: readonly Line<CardRow>[];
}

function statementEffect(
  book: Book,
  card: Card,
  { limit = card.limit, ...figures }: StatementFigures
) {
  const { printed } = cardAccount(book, card);
  const id = printedStatementId({ card, printed }, figures.cutDate);
  const others = printed.filter((other) => other.id !== id);
  const statement = { ...figures, id, cardId: card.id, updatedAt: card.updatedAt };
  const calendar = cutCalendar(card, [...others, statement]);
  const period = calendar.periodOfCut(figures.cutDate);
  const isNewest = others.every(({ cutDate }) => cutDate < figures.cutDate);
  return {
    calendar,
    period,
    periodOf: () => period,
    cardChange: isNewest && { limit },
    writes: [put('CardStatement', statement)],
  };
}

function summaryEffect(book: Book, card: Card, { asOf, kind, amount }: SummaryFigures) {
  const calendar = cutCalendar(card, cardAccount(book, card).printed);
  const period = calendar.openOn(asOf);
  // A list may reach back past the last cut, and what was billed there must not be billed again.
  function periodOf({ date, part = 1 }: BilledRow) {
    const byDate = calendar.periodOf(date) + part - 1;
    const postedLate = daysBetween(date, calendar.cutDate(calendar.periodOf(date))) < POSTING_DAYS;
    return byDate >= period || (byDate === period - 1 && postedLate) ? period : byDate;
  }
  const isNewest = amount !== undefined && asOf >= (card.bankDebtAt ?? asOf);
  return {
    calendar,
    period,
    periodOf,
    cardChange: isNewest && { bankCurrentDebt: amount, bankDebtAt: asOf, bankDebtKind: kind },
    writes: [],
  };
}

function spendOf(
  { date, description, billed, kind, plan }: BilledRow,
  period: Period,
  calendar: CutCalendar
) {
  const { part = 1, parts = 1 } = plan ?? {};
  return {
    date,
    description,
    amount: billed * parts,
    instalments: parts,
    kind: kind === 'fee' ? kind : undefined,
    ...((part > 1 || calendar.periodOf(date) !== period) &&
      firstSeenAtPart(part, period, calendar)),
  };
}

/** A first part carries the remainder, so only a later one gives an imported plan's true total. */
function corrected(spend: CardSpend, { billed, part = 1 }: BilledRow): Write[] {
  const { amount, instalments, fingerprint } = spend;
  const total = partAmount(amount, instalments, 1) + billed * (instalments - 1);
  const explainsPart = fingerprint && part > 1 && partAmount(total, instalments, part) === billed;
  return explainsPart ? [put('CardSpend', { ...spend, amount: total })] : [];
}

/** What a statement or mid-period summary would change, and which of its rows are known. */
export function planCardImport(
  book: Book,
  { card, numbers, figures, lines }: CardImport,
  batchId: string
) {
  const effect =
    'cutDate' in figures
      ? statementEffect(book, card, figures)
      : summaryEffect(book, card, figures);
  const judged = judgeCardLines(lines, cardAccount(book, card), effect.calendar, effect.period);

  const rowWrites = judged.flatMap((line) => {
    const { row, match } = line;
    if (!line.included)
      return line.duplicate === 'recorded' && match && 'cardId' in match
        ? corrected(match, row)
        : [];
    const marks = importedAs(line, batchId);
    return row.kind === 'payment'
      ? put('Payment', {
          ...marks,
          targetId: card.id,
          targetType: 'card',
          amount: row.billed,
          date: row.date,
        })
      : put('CardSpend', {
          ...marks,
          cardId: card.id,
          ...spendOf(row, effect.periodOf(row), effect.calendar),
        });
  });

  const otherLast4 = without(union(card.otherLast4, numbers), card.last4).slice(
    0,
    MOST_OTHER_NUMBERS
  );
  const writes = [
    put('Card', { ...card, otherLast4, ...effect.cardChange }),
    ...effect.writes,
    ...rowWrites,
  ];
  const plan: ImportPlan = { subject: card.name, targets: [card.id], writes };
  return { ...plan, lines: judged };
}
