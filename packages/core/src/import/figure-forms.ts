import { z } from 'zod';
import { addDays, type Day } from '../calendar';
import { cutCalendar, printedStatementForm, type CardCycle } from '../card';
import type { ReadingFields } from '../document';
import { dayField, kurusField, kurusText, optionalField } from '../form';
import { toKurus } from '../money';

const liraText = (lira: number | undefined) =>
  lira === undefined ? '' : (lira < 0 ? '-' : '') + kurusText(toKurus(lira));

/** Until a card is chosen, dates are checked against this. */
const ANY_CYCLE: CardCycle = { cutDay: 1, dueOffsetDays: 10 };

export const statementFiguresForm = (today: Day, card = ANY_CYCLE) =>
  printedStatementForm({ calendar: cutCalendar(card), today }).and(
    z.object({ limit: optionalField(kurusField()) })
  );

/** Where no cut date was read, the card's cut that the due date points to. */
function likelyCut({ dueDate }: ReadingFields, card?: CardCycle) {
  if (!dueDate || !card) return '';
  const { cutDate, periodOfCut } = cutCalendar(card);
  return cutDate(periodOfCut(addDays(dueDate, -card.dueOffsetDays)));
}

export const statementFiguresValues = (fields: ReadingFields, card?: CardCycle) => ({
  side: (fields.periodDebt ?? 0) < 0 ? ('credit' as const) : ('debt' as const),
  debt: liraText(fields.periodDebt).replace('-', ''),
  minPayment: liraText(fields.minPayment),
  dueDate: fields.dueDate ?? '',
  cutDate: fields.cutDate ?? likelyCut(fields, card),
  limit: liraText(fields.limit || undefined),
  nextCutDate: fields.nextCutDate ?? '',
  nextDueDate: fields.nextDueDate ?? '',
});

export const summaryFiguresForm = (today: Day) =>
  z.object({
    kind: z.enum(['currentDebt', 'periodSpending']),
    amount: optionalField(kurusField({ allowZero: true, allowNegative: true })),
    asOf: dayField({ notAfter: today }),
  });

export const summaryFiguresValues = (
  { currentDebt, periodSpending, asOf }: ReadingFields,
  today: Day
) =>
  ({
    kind: currentDebt === undefined ? 'periodSpending' : 'currentDebt',
    amount: liraText(currentDebt ?? periodSpending),
    asOf: asOf ?? today,
  }) as const;
