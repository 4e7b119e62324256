import { compact } from 'es-toolkit';
import type { Day } from '../calendar';
import { put, remove, repeatableId, type FieldsOf, type Records, type Write } from '../record';
import { cardAccount, type CardAccount, type CardBook } from './account';
import type { CardEntry } from './card-form';
import { cutCalendar, type CardCycle } from './cut-calendar';
import type { CardLedger } from './ledger';
import type { Card, CardStatement } from './records';

type Statements = { card: CardCycle & { id: string } } & Pick<CardAccount, 'printed' | 'currency'>;

/** One id a cut on every device, also when the bank's cut date drifts by a few days. */
export function printedStatementId({ card, printed, currency }: Statements, cutDate: Day) {
  const calendar = cutCalendar(card, printed);
  const period = calendar.periodOfCut(cutDate);
  const usual = repeatableId(
    'CardStatement',
    card.id,
    calendar.monthOf(period),
    ...compact([currency])
  );
  // After a change of cut day, another period's statement may hold this month's id.
  const taken = printed.some((statement) => statement.id === usual);
  return calendar.printed(period)?.id ?? (taken ? repeatableId(usual, cutDate) : usual);
}

/** Replaces the statement of the same cut. An edit that moves to another cut leaves none behind. */
export function savePrintedStatement(
  account: Statements,
  entry: Omit<FieldsOf<'CardStatement'>, 'cardId'>,
  edited?: CardStatement
): Write[] {
  const id = printedStatementId(account, entry.cutDate);
  return [
    ...(edited && edited.id !== id ? [remove('CardStatement', edited.id)] : []),
    put('CardStatement', {
      ...edited,
      ...entry,
      id,
      cardId: account.card.id,
      currency: account.currency,
    }),
  ];
}

/** The dates of the statement that is closed on a day, for a card with none printed yet. */
export function closedStatementDates(cycle: CardCycle, today: Day) {
  const calendar = cutCalendar(cycle);
  const closed = calendar.openOn(today) - 1;
  return { cutDate: calendar.cutDate(closed), dueDate: calendar.dueDate(closed) };
}

/** A new card, and its opening debt as the printed statement of the last cut. */
export function addCard(
  id: string,
  { debt, minPayment, ...fields }: CardEntry,
  today: Day
): Write[] {
  const card = { ...fields, id, addedOn: today };
  if (debt === undefined) return [put('Card', card)];
  const opening = { debt, minPayment, ...closedStatementDates(card, today) };
  return [put('Card', card), ...savePrintedStatement({ card, printed: [] }, opening)];
}

/**
 * The opening debt took its dates from the cycle typed with it, so correcting that cycle corrects
 * them. After the next cut, or once a document has given the bank's dates, they are history.
 */
export function editCard(
  book: CardBook & Records<'ImportBatch'>,
  card: Card,
  entry: CardEntry,
  today: Day
): Write[] {
  const edited = { ...card, ...entry };
  const { cutDate, dueDate } = closedStatementDates(card, today);
  const imported = book.ImportBatch.some(
    ({ status, docType, targets }) =>
      status === 'applied' && docType === 'cardStatement' && targets.includes(card.id)
  );
  const opening = cardAccount(book, card).printed.find(
    (statement) => statement.cutDate === cutDate && statement.dueDate === dueDate
  );
  if (!opening || imported || cutDate > card.addedOn) return [put('Card', edited)];
  const redated = { ...opening, ...closedStatementDates(edited, card.addedOn) };
  return [put('Card', edited), put('CardStatement', redated)];
}

/** The cards that drew on this one's limit go on sharing it among themselves. */
function leaveSharedLimit({ card, limit, sharedWith }: CardLedger): Write[] {
  const [heir, ...others] = sharedWith;
  if (!heir || card.sharesLimitWith) return [];
  return [
    put('Card', { ...heir, limit, sharesLimitWith: undefined }),
    ...others.map((other) => put('Card', { ...other, sharesLimitWith: heir.id })),
  ];
}

export const deleteBalance = ({ spends, payments, printed }: CardAccount): Write[] => [
  ...spends.map(({ id }) => remove('CardSpend', id)),
  ...payments.map(({ id }) => remove('Payment', id)),
  ...printed.map(({ id }) => remove('CardStatement', id)),
];

export const deleteCard = (ledger: CardLedger): Write[] => [
  remove('Card', ledger.card.id),
  ...[ledger, ...ledger.foreign].flatMap(deleteBalance),
  ...leaveSharedLimit(ledger),
];
