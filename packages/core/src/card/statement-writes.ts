import { compact } from 'es-toolkit';
import type { Day } from '../calendar';
import { put, remove, repeatableId, type FieldsOf, type Write } from '../record';
import type { CardAccount } from './account';
import { cutCalendar, type CardCycle } from './cut-calendar';
import type { CardStatement } from './records';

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
