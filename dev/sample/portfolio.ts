import { EMPTY_BOOK } from '@kesedar/core/book';
import { addDays, daysBetween, type Day } from '@kesedar/core/calendar';
import { toDecimal } from '@kesedar/core/money';
import {
  holdingIdOf,
  planTransactions,
  type HoldingKey,
  type NewTransaction,
} from '@kesedar/core/portfolio';
import { repeatableId } from '@kesedar/core/record';
import { workingDayFrom } from '@kesedar/core/regulation';
import { simulatedPrice } from '../sources';

/** Days ago, and the quantity bought, or sold when negative. */
type Trades = Record<number, number>;

const HOLDINGS: [HoldingKey['type'], instrumentId: string, Trades, bank?: string][] = [
  ['gold-physical', 'quarter-gold', { 1080: 8, 760: 6, 410: 8, 126: -2, 23: 5 }],
  ['gold-physical', 'gram-gold', { 930: 10, 520: 10, 200: 10 }],
  ['gold-digital', 'gram-gold', { 640: 9.5, 300: 3.25, 45: 2 }, 'kuveyt-turk'],
  ['silver-digital', 'gram-silver', { 480: 250, 90: 150 }, 'garanti-bbva'],
  ['stock', 'stock:THYAO', { 1010: 150, 600: 150, 270: -50, 16: 150 }],
  ['stock', 'stock:ASELS', { 700: 200, 60: -80 }],
  ['stock', 'stock:TUPRS', { 560: 120, 150: 60 }],
  ['stock', 'stock:EREGL', { 820: 600, 330: -600 }],
  ['fund', 'fund:AAL', { 380: 20_000, 110: 12_000, 30: -5000 }],
  ['fund', 'fund:AFT', { 890: 40_000, 240: 15_000 }],
  ['fund', 'fund:TI2', { 450: 300_000 }],
  ['cash', 'usd', { 730: 600, 180: 400 }],
];

/** The first working day from so many days ago, and its simulated prices. */
export function tradingDay(today: Day, daysAgo: number, moving: boolean) {
  const date = workingDayFrom(addDays(today, -daysAgo));
  const priceOf = (id: string, decimals: number) =>
    toDecimal(simulatedPrice(id, Date.parse(`${date}T12:00Z`), moving), decimals);
  return { date, priceOf };
}

type Terms = Partial<NewTransaction['terms']>;
type Entry = [HoldingKey, daysAgo: number, Terms];

/** What was not bought or sold for lira. */
const OTHERS: Entry[] = [
  [
    { type: 'silver-physical', instrumentId: 'gram-silver' },
    350,
    { side: 'owned', quantity: '100' },
  ],
  [
    { type: 'gold-physical', instrumentId: 'quarter-gold' },
    190,
    { side: 'giveaway', quantity: '1', note: 'Düğün hediyesi' },
  ],
  [
    { type: 'gold-digital', instrumentId: 'gram-gold', bank: 'kuveyt-turk' },
    100,
    {
      side: 'transfer',
      quantity: '5',
      unitPrice: undefined,
      toHoldingId: holdingIdOf({ type: 'gold-physical', instrumentId: 'gram-gold' }),
    },
  ],
  [
    { type: 'gold-physical', instrumentId: 'bracelet-22k' },
    860,
    { side: 'gift', quantity: '20', note: 'Burma bilezik' },
  ],
  [
    { type: 'us-stock', instrumentId: 'us:VOO', bank: 'Midas' },
    210,
    { quantity: '2.5', currency: 'USD' },
  ],
  [
    { type: 'deposit', instrumentId: 'try', bank: 'garanti-bbva', serial: 'sample' },
    12,
    {
      side: 'open',
      quantity: '100000',
      unitPrice: '1',
      term: { yearlyRate: '45', days: 32, withholding: '17.5' },
    },
  ],
];

const TRADES = HOLDINGS.flatMap(([type, instrumentId, trades, bank]) =>
  Object.entries(trades).map(([daysAgo, quantity]): Entry => [
    { type, instrumentId, bank },
    Number(daysAgo),
    { side: quantity > 0 ? 'buy' : 'sell', quantity: String(Math.abs(quantity)) },
  ])
);

/** Held through the simulated source's bonus issue. The dividend after it is left to be found. */
function throughBonusIssue(today: Day): Entry[] {
  const stock = { type: 'stock', instrumentId: 'stock:FROTO' } as const;
  return [
    [stock, daysBetween('2025-04-15', today), { quantity: '20' }],
    [
      stock,
      daysBetween('2025-05-07', today),
      { side: 'split', factor: '10', unitPrice: undefined },
    ],
  ];
}

/** Holdings gathered over three years, at the simulated prices of those days. */
export function samplePortfolio(today: Day, moving: boolean) {
  const history = [...TRADES, ...OTHERS, ...throughBonusIssue(today)];
  const entries = history.map(([holding, daysAgo, terms]): NewTransaction => {
    const { type, instrumentId } = holding;
    const { date, priceOf } = tradingDay(today, daysAgo, moving);
    return {
      id: repeatableId('sample', type, instrumentId, String(daysAgo)),
      holding,
      terms: {
        side: 'buy',
        date,
        unitPrice: terms.unitPrice ?? priceOf(instrumentId, type === 'fund' ? 6 : 2),
        currency: 'TRY',
        usdTry: priceOf('usd', 4),
        eurTry: priceOf('eur', 4),
        ...terms,
      },
    };
  });
  return planTransactions(EMPTY_BOOK, entries, Date.parse(today));
}
