import { union, without } from 'es-toolkit';
import type { Book } from '../book';
import { daysBetween, type Day } from '../calendar';
import {
  cardAccount,
  cardLedger,
  cutCalendar,
  MAX_OTHER_NUMBERS,
  paymentPeriod,
  printedStatementId,
  type Card,
  type CardAccount,
} from '../card';
import type { CardRow } from '../document';
import type { Kurus } from '../money';
import { put, type FieldsOf } from '../record';
import type { ImportPlan } from './batch';
import { judgeCardLines } from './card-lines';
import { cycleOf } from './card-match';
import { billedLines, type BilledRow } from './card-rows';
import { rowWrites } from './card-writes';
import type { Line } from './lines';

/** How long before a cut a purchase may be made and still miss that statement. */
const POSTING_DAYS = 3;
/** A cut moves this far for holidays and short months. Further off, the cut day is another. */
const MOST_DRIFT_DAYS = 7;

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
  { card, printed }: CardAccount,
  { limit = card.limit, ...figures }: StatementFigures,
  lines: CardImport['lines'],
  batchId: string
) {
  const { cutDate } = figures;
  const usual = cutCalendar(card);
  const drift = Math.abs(daysBetween(cutDate, usual.cutDate(usual.periodOfCut(cutDate))));
  // A statement typed in under a wrong cut day is off by as much.
  const isNewest = printed.every(
    (other) =>
      daysBetween(cutDate, other.cutDate) <=
      Math.max(other.importBatchId ? 0 : drift, MOST_DRIFT_DAYS)
  );
  const changed = isNewest
    ? { ...card, limit, ...(drift > MOST_DRIFT_DAYS && cycleOf(figures)) }
    : card;

  const id = printedStatementId({ card: changed, printed }, cutDate);
  const importBatchId = printed.find((other) => other.id === id)?.importBatchId ?? batchId;
  const statement = { ...figures, id, importBatchId, cardId: card.id, updatedAt: card.updatedAt };
  const calendar = cutCalendar(changed, [...printed.filter((other) => other.id !== id), statement]);
  return {
    card: changed,
    lines: billedLines(lines, () => calendar.periodOfCut(cutDate)),
    document: { calendar, cutDate, overrules: importBatchId === batchId },
    writes: [put('CardStatement', statement)],
  };
}

function summaryEffect(
  account: CardAccount,
  { asOf, kind, amount }: SummaryFigures,
  lines: CardImport['lines']
) {
  const { card, calendar, pastStatements, closedStatement, openStatement } = cardLedger(
    account,
    asOf
  );
  const couldPostLate = (date: Day) => daysBetween(date, closedStatement.cutDate) < POSTING_DAYS;
  // What a list shows from before the last cut was billed there, and must not be billed again.
  const reachesBack = lines.some(
    ({ row }) => row.kind === 'purchase' && (row.part ?? 1) === 1 && !couldPostLate(row.date)
  );
  const billed = billedLines(lines, ({ date, part = 1 }) =>
    reachesBack
      ? Math.min(calendar.periodOf(date) + part - 1, openStatement.period)
      : openStatement.period
  );

  // With no record of the statement that it paid, a payment would be taken off the new spending.
  function paysUntracked({ kind, date }: BilledRow) {
    if (kind !== 'payment') return false;
    const period = paymentPeriod({ date }, calendar) - 1;
    const paid = pastStatements.find((statement) => statement.period === period);
    const isKnown = paid && (paid.amount > 0 || (paid.printed && date > card.addedOn));
    return !isKnown && !billed.some(({ row }) => row.kind !== 'payment' && row.period <= period);
  }

  const isNewest = amount !== undefined && asOf >= (card.bankDebtAt ?? asOf);
  return {
    card: isNewest
      ? { ...card, bankCurrentDebt: amount, bankDebtAt: asOf, bankDebtKind: kind }
      : card,
    lines: billed.map((line): Line<BilledRow> =>
      paysUntracked(line.row) ? { heldBack: 'untracked', ...line } : line
    ),
    document: { calendar },
    writes: [],
  };
}

/** What a statement or mid-period summary would change, and which of its rows are known. */
export function planCardImport(
  book: Book,
  { card, numbers, figures, lines }: CardImport,
  batchId: string
) {
  const account = cardAccount(book, card);
  const effect =
    'cutDate' in figures
      ? statementEffect(account, figures, lines, batchId)
      : summaryEffect(account, figures, lines);
  const document = { ...effect.document, cardId: card.id, batchId };
  const judged = judgeCardLines(effect.lines, account, document.calendar);

  const others = without(union(card.otherLast4, numbers), card.last4);
  const writes = [
    put('Card', { ...effect.card, otherLast4: others.slice(0, MAX_OTHER_NUMBERS) }),
    ...effect.writes,
    ...judged.flatMap((line) => rowWrites(line, document)),
  ];
  const plan: ImportPlan = { subject: card.name, targets: [card.id], writes };
  return { ...plan, lines: judged };
}
