import { z } from 'zod';
import { addDays, type Day } from '../calendar';
import { closedStatementDates, cutCalendar, printedStatementForm, type CardCycle } from '../card';
import type { Reading, ReadingFields } from '../document';
import { dayField, kurusField, kurusText, optionalField } from '../form';
import { toKurus } from '../money';
import { cycleOf } from './card-match';

const liraText = (lira: number | undefined) =>
  lira === undefined ? '' : (lira < 0 ? '-' : '') + kurusText(toKurus(lira));

const ANY_CYCLE: CardCycle = { cutDay: 1, dueOffsetDays: 10 };

/** Dates are checked against the document's own cycle, since the card's may be wrong or unknown. */
export const statementFiguresForm = (today: Day, fields: ReadingFields, card = ANY_CYCLE) =>
  printedStatementForm({ calendar: cutCalendar({ ...card, ...cycleOf(fields) }), today }).and(
    z.object({ limit: optionalField(kurusField()) })
  );

/** Where no cut date was read, the card's cut that the due date points to. */
function likelyCut(fields: ReadingFields, card?: CardCycle) {
  const dueDate = dayField().safeParse(fields.dueDate).data;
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

/** What the rows are checked against while a figure is missing or half typed. */
export function interimFigures({ docType, fields }: Reading, card: CardCycle, today: Day) {
  if (docType !== 'cardStatement') return { kind: 'currentDebt', asOf: today } as const;
  const closed = closedStatementDates(card, today);
  const cutDate = dayField({ notAfter: today }).catch(closed.cutDate).parse(fields.cutDate);
  return { ...closed, cutDate, debt: 0 };
}
