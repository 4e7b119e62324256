import { identity, isEqual, mapValues, pick, omit } from 'es-toolkit';
import type { Day } from '../calendar';
import { put, remove, type Records, type Write } from '../record';
import type { CardAccount } from './account';
import type { CardEdit, NewCardEntry } from './card-form';
import { cutCalendar, type CutCalendar } from './cut-calendar';
import { cardLedger, limitHolderId, type CardLedger } from './ledger';
import type { Card, CardStatement } from './records';
import { addRunningPlans } from './running-plans-form';
import { closedStatementDates, printedStatementId } from './statement-writes';
import { firstCutUnder, isSameCycle, withTerms } from './terms';

/** The other cards on a card's limit take its new size, and follow it to another card's. */
function sharedLimitWrites(card: Card, ledgers: readonly CardLedger[]): Write[] {
  const holderId = limitHolderId(card);
  return ledgers.flatMap(({ card: other, closedStatement }) => {
    if (other.id === card.id || ![holderId, card.id].includes(limitHolderId(other))) return [];
    const sharesLimitWith = other.id === holderId ? undefined : holderId;
    if (other.limit === card.limit && other.sharesLimitWith === sharesLimitWith) return [];
    const resized = withTerms(other, { limit: card.limit }, closedStatement.cutDate);
    return put('Card', { ...resized, sharesLimitWith });
  });
}

interface Adding {
  id: string;
  today: Day;
  newId: () => string;
  /** The cards there are already. */
  ledgers: readonly CardLedger[];
}

/** A new card with the statement it was copied from, what was paid of that, and its plans. */
export function addCard(entry: NewCardEntry, { id, today, newId, ledgers }: Adding): Write[] {
  const { cutDate, dueDate, debt, minPayment, paid, plans, ...fields } = omit(entry, [
    'nextCutDate',
  ]);
  const card = { ...fields, id, addedOn: today, updatedAt: '' };
  const calendar = cutCalendar(card);
  const period = cutDate ? calendar.periodOfCut(cutDate) : calendar.openOn(today) - 1;
  const dates = {
    cutDate: cutDate ?? calendar.cutDate(period),
    dueDate: dueDate ?? calendar.dueDate(period),
  };
  const envelope = { id: printedStatementId({ card, printed: [] }, dates.cutDate), updatedAt: '' };
  const printed =
    debt === undefined ? [] : [{ ...envelope, ...dates, cardId: id, debt, minPayment }];

  const ledger = cardLedger({ card, printed, spends: [], payments: [] }, today);
  const amount = { nothing: 0, minimum: ledger.pastStatements[0]?.minimum, all: debt }[paid];
  const date = dates.dueDate < today ? dates.dueDate : today;
  return [
    put('Card', card),
    ...sharedLimitWrites(card, ledgers),
    ...printed.map((statement) => put('CardStatement', statement)),
    ...(amount
      ? [put('Payment', { id: newId(), targetId: id, targetType: 'card', amount, date })]
      : []),
    ...addRunningPlans(ledger, plans, newId, period),
  ];
}

/** Until its first cut, or a document with the bank's dates, a card's cycle may be a typing slip. */
export const canCorrectCycle = (
  { card, closedStatement }: CardLedger,
  book: Records<'ImportBatch'>
) =>
  closedStatement.cutDate <= card.addedOn &&
  !card.earlierTerms &&
  !book.ImportBatch.some(
    ({ status, docType, targets }) =>
      status === 'applied' && docType === 'cardStatement' && targets.includes(card.id)
  );

interface NewTerms {
  card: Card;
  /** The closed statement's printed figures under them. */
  reprinted: (statement: CardStatement) => CardStatement;
  /** How many periods on the closed statement then is. */
  shift: number;
}

/** The opening debt took its dates from the cycle typed with it, so they are corrected too. */
function corrected(ledger: CardLedger, card: Card): NewTerms {
  if (isSameCycle(ledger.card, card)) return { card, shift: 0, reprinted: identity };
  const dates = closedStatementDates(card, card.addedOn);
  const shift = cutCalendar(card).periodOfCut(dates.cutDate) - ledger.closedStatement.period;
  return { card, shift, reprinted: (statement) => ({ ...statement, ...dates }) };
}

/** What the last statement announced was under the old cycle. */
function changed(
  { card, closedStatement: { cutDate }, today }: CardLedger,
  edited: Card
): NewTerms {
  const cutMoves = (card.monthEnd ?? card.cutDay) !== (edited.monthEnd ?? edited.cutDay);
  const dropped = {
    ...(cutMoves && { nextCutDate: undefined }),
    ...(!isSameCycle(card, edited) && { nextDueDate: undefined }),
  };
  return {
    card: withTerms(
      card,
      edited,
      cutDate,
      cutMoves ? firstCutUnder(edited, cutDate, today) : undefined
    ),
    shift: 0,
    reprinted: (statement) => ({ ...statement, ...dropped }),
  };
}

/** Records name statements by their cut dates. Each goes on naming the same statement. */
function repinned(balance: CardLedger, calendar: CutCalendar, shift: number): Write[] {
  function moved(cut?: Day) {
    const period = cut && balance.calendar.periodOfCut(cut) + shift;
    return cut && period && calendar.periodOfCut(cut) !== period ? calendar.cutDate(period) : cut;
  }
  const spends = balance.spends.flatMap((spend) => {
    const pins = pick(spend, ['firstCut', 'lastCut', 'wholeCut']);
    const kept = mapValues(pins, moved);
    return isEqual(pins, kept) ? [] : put('CardSpend', { ...spend, ...kept });
  });
  const payments = balance.payments
    .filter(({ listedCut }) => moved(listedCut) !== listedCut)
    .map((payment) => put('Payment', { ...payment, listedCut: moved(payment.listedCut) }));
  return [...spends, ...payments];
}

const datesOf = ({ cutDate, dueDate, nextCutDate, nextDueDate }: CardStatement) =>
  [cutDate, dueDate, nextCutDate, nextDueDate].join();

/** The writes of an edit, and when the card cuts next after it. */
export function editCard(
  ledger: CardLedger,
  { newCycle, ...entry }: CardEdit,
  ledgers: readonly CardLedger[]
) {
  const edited = { ...ledger.card, ...entry };
  const { card, reprinted, shift } = (newCycle === 'correction' ? corrected : changed)(
    ledger,
    edited
  );
  const calendarOf = ({ printed, closedStatement }: CardLedger) =>
    cutCalendar(
      card,
      printed.map((each) => (each === closedStatement.printed ? reprinted(each) : each))
    );

  const writes = [ledger, ...ledger.foreign].flatMap((balance) => {
    const last = balance.closedStatement.printed;
    const isRedated = last && datesOf(last) !== datesOf(reprinted(last));
    return [
      ...(isRedated ? [put('CardStatement', reprinted(last))] : []),
      ...repinned(balance, calendarOf(balance), shift),
    ];
  });
  const { cutDate, openOn } = calendarOf(ledger);
  return {
    writes: [put('Card', card), ...sharedLimitWrites(card, ledgers), ...writes],
    nextCut: cutDate(openOn(ledger.today)),
  };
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
  ...ledger.lapsedEstimates.map(({ id }) => remove('CardSpend', id)),
  ...leaveSharedLimit(ledger),
];
