import { bookAfter, EMPTY_BOOK } from '@kesedar/core/book';
import { addMonths, type Day } from '@kesedar/core/calendar';
import { planMoneyInHand } from '@kesedar/core/forecast';
import { put, repeatableId, type FieldsOf, type Write } from '@kesedar/core/record';

const idOf = (name: string) => repeatableId('sample', name);

const regulars = (today: Day): FieldsOf<'Regular'>[] => [
  { kind: 'income', name: 'Maaş', amount: 85_000_00, day: 15 },
  { kind: 'bill', name: 'Mutfak', amount: 18_000_00, day: 16 },
  { kind: 'bill', name: 'Faturalar', amount: 4_200_00, day: 24 },
  { kind: 'bill', name: 'Aidat', amount: 2_750_00, day: 3 },
  { kind: 'bill', name: 'İnternet', amount: 649_00, day: 18, cardId: idOf('1177') },
  {
    kind: 'bill',
    name: 'Okul ücreti',
    amount: 64_000_00,
    day: 12,
    monthOfYear: Number(addMonths(today, 3).slice(5)),
  },
];

/** The household's records with its income, its bills and what it has in hand today. */
export const withPlanning = (today: Day, records: Write[]) => [
  ...records,
  ...regulars(today).map((regular) => put('Regular', { ...regular, id: idOf(regular.name) })),
  put('RegularChange', {
    id: idOf('bonus'),
    regularId: idOf('Maaş'),
    month: addMonths(today, 4),
    amount: 108_000_00,
  }),
  planMoneyInHand(bookAfter(EMPTY_BOOK, records), 24_500_00, today, today),
];
