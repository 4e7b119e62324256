import { monthAt, type Day } from '../calendar';
import { repeatableId } from '../record';
import type { CardAccount } from './account';
import { cutCalendar } from './cut-calendar';

/** One id a cut on every device, also when the bank's cut date drifts by a few days. */
export function printedStatementId(
  { card, printed }: Pick<CardAccount, 'card' | 'printed'>,
  cutDate: Day
) {
  const calendar = cutCalendar(card, printed);
  const period = calendar.periodOfCut(cutDate);
  const usual = repeatableId('CardStatement', card.id, monthAt(period));
  // After a change of cut day, another period's statement may hold this month's id.
  const taken = printed.some((statement) => statement.id === usual);
  return calendar.printed(period)?.id ?? (taken ? repeatableId(usual, cutDate) : usual);
}
