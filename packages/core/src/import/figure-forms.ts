import { z } from 'zod';
import { addDays, type Day } from '../calendar';
import { cutCalendar, printedStatementForm, type CardCycle } from '../card';
import type { CardReading, ReadingFields } from '../document';
import { dayField, kurusField, kurusText, optionalField, type Proposals } from '../form';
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

/** The day of the newest row, which a document cannot be older than. */
export const lastRowDay = ({ rows }: CardReading, today: Day) =>
  rows
    .map(({ date }) => date)
    .filter((date) => date <= today)
    .sort()
    .pop() ?? today;

/** The card's cut that the due date points to, or else the one that closed on the rows. */
function likelyCut(reading: CardReading, card: CardCycle, dueDate: string | undefined, today: Day) {
  const { cutDate, periodOf, periodOfCut, openOn } = cutCalendar(card);
  const due = dayField().safeParse(dueDate).data;
  const period = due
    ? periodOfCut(addDays(due, -card.dueOffsetDays))
    : periodOf(dayField().catch(today).parse(lastRowDay(reading, today)));
  return cutDate(Math.min(period, openOn(today) - 1));
}

/** Where no cut date was read, it is proposed from the card. */
export const cutDateProposal = (
  reading: CardReading,
  card: CardCycle | undefined,
  today: Day
): Proposals<ReturnType<typeof statementFiguresValues>> =>
  reading.fields.cutDate
    ? {}
    : {
        cutDate: {
          from: ['dueDate'],
          value: ({ dueDate }) => card && likelyCut(reading, card, dueDate, today),
        },
      };

export const statementFiguresValues = (fields: ReadingFields) => ({
  side: (fields.periodDebt ?? 0) < 0 ? ('credit' as const) : ('debt' as const),
  debt: liraText(fields.periodDebt).replace('-', ''),
  minPayment: liraText(fields.minPayment),
  dueDate: fields.dueDate ?? '',
  cutDate: fields.cutDate ?? '',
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

/** A list with no date is not taken for today's, since its rows would go to the wrong period. */
export const summaryFiguresValues = ({ currentDebt, periodSpending, asOf = '' }: ReadingFields) =>
  ({
    kind: currentDebt === undefined ? 'periodSpending' : 'currentDebt',
    amount: liraText(currentDebt ?? periodSpending),
    asOf,
  }) as const;

/** What a statement's rows are checked against while a figure is missing or half typed. */
export function interimStatement(reading: CardReading, card: CardCycle, today: Day) {
  const likely = likelyCut(reading, card, reading.fields.dueDate, today);
  const cutDate = dayField({ notAfter: today }).catch(likely).parse(reading.fields.cutDate);
  return { cutDate, dueDate: addDays(cutDate, card.dueOffsetDays), debt: 0 };
}
