import { bookAfter, EMPTY_BOOK } from '@kesedar/core/book';
import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  monthOf,
  type Day,
} from '@kesedar/core/calendar';
import { cardLedgers, cuttingOn } from '@kesedar/core/card';
import { planLoan, type LoanTerms } from '@kesedar/core/loan';
import { toKurus } from '@kesedar/core/money';
import { planOverdraft } from '@kesedar/core/overdraft';
import { put, repeatableId, type FieldsOf, type Write } from '@kesedar/core/record';
import { sampleCarLoan } from './car-loan';

type SpendTerms = Pick<FieldsOf<'CardSpend'>, 'currency' | 'kind' | 'monthlyRate' | 'refundOf'>;
type Spend = [
  daysAgo: number,
  description: string,
  price: number,
  instalments?: number,
  terms?: SpendTerms,
];
type CardTerms = Pick<
  FieldsOf<'Card'>,
  'name' | 'bank' | 'last4' | 'limit' | 'cutDay' | 'monthEnd' | 'sharesLimitWith'
>;

export const EVERYDAY_LAST4 = '4821';

const cardIdOf = (last4: string) => repeatableId('sample', last4);
const TRAVEL_CARD = cardIdOf('9034');

const CARDS: [CardTerms, Spend[]][] = [
  [
    {
      name: 'Günlük kart',
      bank: 'Garanti BBVA',
      last4: EVERYDAY_LAST4,
      limit: 120_000_00,
      cutDay: 1,
    },
    [
      [85, 'Çamaşır makinesi', 18_900, 9],
      [58, 'Diş tedavisi', 14_400, 6],
      [44, 'Market', 3120.4],
      [33, 'Kışlık lastik', 12_800, 4],
      [24, 'Akaryakıt', 2350],
      [17, 'Market', 4268.75],
      [9, 'Kaban', 6499.9, 3],
      [2, 'Market', 1284.2],
      [0, 'Eczane', 484.5],
    ],
  ],
  [
    { name: 'Seyahat kartı', bank: 'Yapı Kredi', last4: '9034', limit: 120_000_00, cutDay: 15 },
    [
      [150, 'Yaz tatili', 42_000, 9],
      [70, 'Kombi tamiri', 12_000, 6, { kind: 'cashAdvance', monthlyRate: '4.08' }],
      [40, 'Uçak bileti', 9640, 3],
      [14, 'Valiz', 5400, 3],
      [11, 'Valiz', -5400, 1, { refundOf: repeatableId(TRAVEL_CARD, 14, 'Valiz') }],
      [6, 'Restoran', 1870],
      [5, 'Otel', 184.5, 1, { currency: 'USD' }],
    ],
  ],
  [
    {
      name: 'Abonelikler',
      bank: 'Yapı Kredi',
      last4: '1177',
      limit: 120_000_00,
      sharesLimitWith: TRAVEL_CARD,
      ...cuttingOn(31),
    },
    [
      [120, 'Dizüstü bilgisayar', 27_600, 12],
      [20, 'İnternet', 649],
      [4, 'Müzik', 99.99],
    ],
  ],
];

/** What the everyday card's holder never typed in. The sample documents bring these to light. */
const unrecordedSpends = (today: Day): Spend[] => [
  [dayOfMonth(today) + 12, 'Kitap', 645.5],
  [dayOfMonth(today) + 5, 'Ayakkabı', 3749.7, 3],
  [0, 'Kahve', 385],
];

/** A card whose statements were each paid in full on the day they fell due. */
function sampleCard(terms: CardTerms, spends: Spend[], today: Day) {
  const cardId = cardIdOf(terms.last4);
  const addedOn = addDays(today, -180);
  const writes: Write[] = [
    put('Card', { ...terms, id: cardId, otherLast4: [], dueOffsetDays: 10, addedOn }),
    ...spends.map(([daysAgo, description, price, instalments = 1, spendTerms]) =>
      put('CardSpend', {
        id: repeatableId(cardId, daysAgo, description),
        cardId,
        date: addDays(today, -daysAgo),
        description,
        amount: toKurus(price),
        instalments,
        ...spendTerms,
      })
    ),
  ];
  for (let month = monthOf(addedOn); ; month = addMonths(month, 1)) {
    const date = addDays(dayInMonth(month, terms.monthEnd ?? terms.cutDay), 10);
    if (date >= today) return writes;
    const book = bookAfter(EMPTY_BOOK, writes);
    const amount = cardLedgers(book, date)[0]?.closed;
    if (amount)
      writes.push(
        put('Payment', {
          id: repeatableId(cardId, month),
          targetId: cardId,
          targetType: 'card',
          amount,
          date,
        })
      );
  }
}

/** The cards as their banks know them. */
export const cardsAtTheBank = (today: Day) =>
  CARDS.flatMap(([terms, spends]) =>
    sampleCard(
      terms,
      terms.last4 === EVERYDAY_LAST4 ? [...spends, ...unrecordedSpends(today)] : spends,
      today
    )
  );

const recordedCards = (today: Day) =>
  cardsAtTheBank(today).filter(({ data }) =>
    unrecordedSpends(today).every(([, description]) => description !== data?.description)
  );

function sampleLoan(terms: Omit<LoanTerms, 'startDate'>, monthsAgo: number, today: Day) {
  const startDate = dayInMonth(addMonths(monthOf(today), -monthsAgo), terms.reminderDay);
  const paid = dayInMonth(monthOf(today), terms.reminderDay) < today ? monthsAgo : monthsAgo - 1;
  return planLoan(repeatableId('sample', terms.kind), { ...terms, startDate }, paid);
}

export const sampleDebts = (today: Day) => [
  ...recordedCards(today),
  ...sampleLoan(
    {
      kind: 'housing',
      principal: 450_000_00,
      monthlyRate: '2.69',
      termMonths: 120,
      reminderDay: 5,
      kkdf: '0',
      bsmv: '0',
    },
    30,
    today
  ),
  ...sampleLoan(
    {
      kind: 'personal',
      principal: 100_000_00,
      monthlyRate: '3',
      termMonths: 12,
      reminderDay: 20,
      kkdf: '15',
      bsmv: '15',
    },
    3,
    today
  ),
  ...sampleCarLoan(today),
  ...planOverdraft(
    {
      id: repeatableId('sample', 'overdraft'),
      bank: 'Maaş hesabı',
      limit: 50_000_00,
      used: 20_000_00,
      monthlyRate: '4.08',
      statementDay: 31,
    },
    [],
    { id: repeatableId('sample', 'draw'), date: addDays(today, -12) },
    today
  ),
];
