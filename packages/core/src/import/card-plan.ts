import { differenceBy, isEqual, sortBy, union, without } from 'es-toolkit';
import { bookAfter, type Book } from '../book';
import { localDay } from '../calendar';
import {
  billingOf,
  cardAccount,
  cardLedger,
  FOREIGN_CURRENCIES,
  MAX_OTHER_NUMBERS,
  type Card,
  type CardLedger,
  type CardSpend,
  type ForeignCurrency,
} from '../card';
import type { CardReading } from '../document';
import { put, type Payment, type Write } from '../record';
import type { ImportContext } from './batch';
import { judgeCardLines, type CardLine } from './card-lines';
import { numbersOf } from './card-match';
import { withPlans } from './card-rows';
import { rowWrites } from './card-writes';
import { merchantOf } from './fingerprint';
import { planForeignBalances } from './foreign-plan';
import type { ListedCardRow } from './foreign-rows';
import { importMarker, type Line } from './lines';
import { settleMissingPlans } from './plan-endings';
import type { PlanAnswers } from './questions';
import { statementEffect, type CardEffect, type StatementFigures } from './statement-effect';
import { summaryEffect, type SummaryFigures } from './summary-effect';

export interface CardReview<Figures> {
  reading: Pick<CardReading, 'last4' | 'otherLast4' | 'partsDatedBy' | 'foreign'>;
  /** One that is not among the records yet is created. */
  card: Card;
  figures: Figures;
  lines: readonly Line<ListedCardRow>[];
  answers?: PlanAnswers;
}

const listingOf = ({ row, match, replaces = match }: CardLine): [string, string][] =>
  replaces ? [[('closes' in replaces ? replaces.closes : replaces).id, row.merchant]] : [];

function planCard(
  book: Book,
  { reading, card, answers }: CardReview<unknown>,
  effect: CardEffect,
  batchId: string
) {
  const account = cardAccount(book, card);
  const { calendar, cutDate, overrules } = effect.document;
  const planned = withPlans(effect.lines, { ...reading, ...account, calendar, answers });
  const lines = judgeCardLines(planned.lines, account, calendar);

  const marksOf = importMarker([...book.CardSpend, ...book.Payment], batchId);
  const { isReturned } = billingOf(account.spends, calendar);
  const refunded = new Set(
    account.spends.filter((it) => it.instalments > 1 && isReturned(it)).map(({ id }) => id)
  );
  const document = { ...effect.document, cardId: card.id, marksOf, refunded };
  const others = without(union(card.otherLast4, numbersOf(reading)), card.last4);
  const writes = [
    put('Card', { ...effect.card, otherLast4: others.slice(0, MAX_OTHER_NUMBERS) }),
    ...effect.writes,
    // A plan's own part goes before the row that bills the rest of it.
    ...[false, true].flatMap((closing) =>
      lines
        .filter(({ match }) => (match !== undefined && 'closes' in match) === closing)
        .flatMap((line) => rowWrites(line, document))
    ),
  ];

  function settled(period: number) {
    const after = cardAccount(bookAfter(book, writes), card);
    const fresh = differenceBy(after.spends, account.spends, ({ id }) => id);
    const added = new Set(fresh.map(({ id }) => id));
    const listed = new Map([
      ...fresh.map(({ id, description }) => [id, merchantOf(description)] as const),
      ...lines.flatMap(listingOf),
    ]);
    return settleMissingPlans(after, { calendar, period, listed, added, answers });
  }
  const missing =
    cutDate && overrules && effect.isItemised && settled(calendar.periodOfCut(cutDate));
  return {
    subject: card.name,
    targets: [card.id],
    writes: missing ? [...writes, ...missing.writes] : writes,
    lines,
    questions: [...effect.questions, ...planned.questions, ...(missing ? missing.questions : [])],
  };
}

export type CardPlan = ReturnType<typeof planCard>;

/** What a statement would change, and which of its rows are known. */
export function planStatement(
  book: Book,
  review: CardReview<StatementFigures>,
  { batchId }: ImportContext
): CardPlan {
  const inLira = { ...review, lines: review.lines.filter(({ row }) => !row.currency) };
  const effect = statementEffect(cardAccount(book, review.card), inLira, batchId);
  const plan = planCard(book, inLira, effect, batchId);
  const balances = [plan, ...planForeignBalances(book, { ...review, card: effect.card }, batchId)];
  const places = new Map(review.lines.map(({ fingerprint }, place) => [fingerprint, place]));
  const judged = balances.flatMap(({ lines }) => lines);
  return {
    ...plan,
    writes: balances.flatMap(({ writes }) => writes),
    lines: sortBy(judged, [({ fingerprint }) => places.get(fingerprint)]),
  };
}

export const planSummary = (
  book: Book,
  review: CardReview<SummaryFigures>,
  { batchId }: ImportContext
) => planCard(book, review, summaryEffect(cardAccount(book, review.card), review), batchId);

const SHOWN_FIELDS = ['description', 'date', 'amount', 'instalments', 'lastCut'] as const;
export type Correction = Record<
  'before' | 'after',
  Partial<CardSpend> & Omit<Payment, `target${string}`>
>;

/** The card before and after the writes, and those of its records that they visibly change. */
export function cardOutcome(book: Book, card: Card, writes: readonly Write[], now: number) {
  const ledgerIn = (records: Book) => {
    const stored = records.Card.find(({ id }) => id === card.id);
    const balanceIn = (currency?: ForeignCurrency) =>
      cardLedger(cardAccount(records, stored ?? card, currency), localDay(now));
    return { ...balanceIn(), foreign: FOREIGN_CURRENCIES.map(balanceIn) };
  };
  const [before, after] = [ledgerIn(book), ledgerIn(bookAfter(book, writes))];
  const shown = (record: Correction['before']) => SHOWN_FIELDS.map((field) => record[field]);
  const recordsOf = (ledger: CardLedger) =>
    [ledger, ...ledger.foreign].flatMap(({ spends, payments }) => [...spends, ...payments]);
  const earlier = new Map(recordsOf(before).map((it) => [it.id, it]));
  const corrections = recordsOf(after).flatMap((record): Correction[] => {
    const old = earlier.get(record.id);
    const isChanged = old && old !== record && !isEqual(shown(old), shown(record));
    return isChanged ? [{ before: old, after: record }] : [];
  });
  return { before, after, corrections };
}
