// A seeded life of one card at the simulated bank.
import { addDays, daysBetween, type Day } from '@kesedar/core/calendar';
import { seededRandom } from '../seeded-random';
import { CardBank } from './bank';
import type { BankFigures, BankPosition, BankStatement, BookedSale, Sale } from './papers';

export type BankEvent =
  | { type: 'sale'; sale: BookedSale; refundOf?: BookedSale }
  | { type: 'payment'; amount: number }
  | { type: 'refund' | 'return'; sale: BookedSale; amount: number }
  | { type: 'closeEarly'; sale: BookedSale }
  | { type: 'split'; sale: BookedSale; parts: number; monthlyRate?: string }
  | { type: 'cutDay'; cutDay: number }
  | { type: 'cut'; statement: BankStatement };

export interface BankDay {
  day: Day;
  /** In order, so those before a cut are on its statement. */
  events: BankEvent[];
  /** Only on a cut day. */
  position?: BankPosition;
  /** At the end of the day. */
  figures: BankFigures;
}

/** How many times each happens in a year. */
const YEARLY = {
  purchase: 40,
  plan: 10,
  latePosting: 40,
  deferral: 2,
  fee: 1,
  cashAdvance: 1.5,
  restructuring: 0.5,
  refund: 4,
  refundInParts: 1.5,
  return: 3,
  closeEarly: 2,
  split: 2,
  cutDay: 0.6,
};
export type Happening = keyof typeof YEARLY;

const SHOPS = ['MARKET', 'AKARYAKIT', 'ECZANE', 'MOBİLYA', 'GİYİM', 'ELEKTRONİK', 'KİTABEVİ'];
const CUT_DAYS = [1, 3, 5, 10, 15, 15, 20, 25, 28, 29, 30, 31];
const BEFORE_A_CUT: Happening[] = ['purchase', 'plan', 'latePosting', 'refund', 'return'];
const AFTER_A_CUT: Happening[] = ['purchase', 'plan', 'closeEarly', 'split', 'restructuring'];

function dice(seed: number) {
  const random = seededRandom(seed);
  const between = (min: number, max: number) => min + Math.floor(random() * (max - min + 1));
  const oneOf = <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item;
  return { between, oneOf, chance: (odds: number) => random() < odds };
}

type Act = () => BankEvent | false | undefined;

function happenings(bank: CardBank, { between, oneOf, chance }: ReturnType<typeof dice>) {
  /** What has been given back of each sale. */
  const refunded = new Map<number, number>();
  const rate = () => (between(150, 408) / 100).toFixed(2);

  function sell(sale: Partial<Sale>, refundOf?: BookedSale): BankEvent {
    const { parts = 1 } = sale;
    const amount = between(50_00, 2500_00) * parts + (chance(0.5) ? between(0, parts - 1) : 0);
    const usual = { kind: 'purchase', description: oneOf(SHOPS), amount, parts } as const;
    return { type: 'sale', sale: bank.sell({ ...usual, ...sale }), refundOf };
  }

  const withSale =
    (fits: (sale: BookedSale) => boolean, act: (sale: BookedSale) => BankEvent) => () => {
      const sales = bank.sales.filter(
        (sale) => refunded.get(sale.id) !== sale.amount && fits(sale)
      );
      return sales.length > 0 && act(oneOf(sales));
    };
  const isRunning = (sale: BookedSale) => sale.parts > 1 && bank.partsLeft(sale).length > 0;
  const isRecent = (sale: BookedSale) => daysBetween(sale.date, bank.today) < 14;
  const isReturnable = (sale: BookedSale) =>
    sale.kind === 'purchase' && (isRunning(sale) || isRecent(sale));
  const isWhole = (sale: BookedSale) => isReturnable(sale) && !refunded.has(sale.id);

  return {
    purchase: () => sell({}),
    plan: () => sell({ parts: oneOf([2, 3, 3, 6, 9, 12, 48]) }),
    latePosting: () =>
      daysBetween(bank.today, bank.nextCut) < 3 && sell({ parts: oneOf([1, 3]), postsLate: true }),
    deferral: () => sell({ parts: oneOf([1, 3, 6]), deferral: between(1, 3) }),
    fee: () => sell({ kind: 'fee', description: 'YILLIK ÜYELİK ÜCRETİ' }),
    cashAdvance: () =>
      sell({
        kind: 'cashAdvance',
        description: 'TAKSİTLİ NAKİT AVANS',
        parts: oneOf([3, 6, 12]),
        monthlyRate: rate(),
      }),
    restructuring() {
      const amount = bank.figures().closed;
      const terms = { amount, parts: oneOf([12, 24, 48]), monthlyRate: '3.11' };
      return (
        amount > 5000_00 && sell({ kind: 'restructuring', description: 'YAPILANDIRMA', ...terms })
      );
    },
    refund: withSale(isWhole, (sale) => {
      const amount = between(1_00, sale.amount - 1_00);
      refunded.set(sale.id, amount);
      bank.refund(sale, amount);
      return { type: 'refund', sale, amount };
    }),
    refundInParts: withSale(isWhole, (sale) => {
      const { description, amount } = sale;
      // Nothing more is given back of it.
      refunded.set(sale.id, amount);
      return sell({ kind: 'refund', description, amount: -between(10_00, amount), parts: 3 }, sale);
    }),
    return: withSale(isReturnable, (sale) => {
      const amount = bank.takeBack(sale, refunded.get(sale.id));
      refunded.set(sale.id, sale.amount);
      return { type: 'return', sale, amount };
    }),
    closeEarly: withSale(
      (sale) => isRunning(sale) && sale.amount > 0,
      (sale) => {
        bank.closeEarly(sale);
        return { type: 'closeEarly', sale };
      }
    ),
    split: withSale(
      (sale) => isWhole(sale) && sale.parts === 1 && bank.partsLeft(sale).length === 0,
      (sale) => {
        const [parts, monthlyRate] = [between(2, 9), chance(0.5) ? rate() : undefined];
        bank.split(sale, parts, monthlyRate);
        return { type: 'split', sale, parts, monthlyRate };
      }
    ),
    cutDay() {
      const cutDay = oneOf(CUT_DAYS);
      bank.changeCutDay(cutDay);
      return { type: 'cutDay', cutDay };
    },
  } satisfies Record<Happening, Act>;
}

/** When and how much the holder pays of a statement: in full, the minimum, late, too much or not. */
function paymentsOf(statement: BankStatement, { between, oneOf }: ReturnType<typeof dice>) {
  const { cutDate, dueDate, debt, minimum } = statement;
  const inTime = addDays(cutDate, between(1, daysBetween(cutDate, dueDate)));
  const late = addDays(dueDate, between(1, 25));
  const ways: [Day, number][][] = [
    [[inTime, debt]],
    [[dueDate, debt]],
    [[cutDate, debt]],
    [[inTime, minimum]],
    [
      [inTime, minimum],
      [late, debt - minimum],
    ],
    [[inTime, between(0, minimum)]],
    [[late, oneOf([minimum, debt])]],
    [[inTime, debt + between(1_00, 9000_00)]],
    [],
  ];
  return debt > 0 ? oneOf(ways).filter(([, amount]) => amount > 0) : [];
}

interface LifeOptions {
  months?: number;
  /** What never happens in this life. */
  without?: readonly Happening[];
}

export function playLife(seed: number, { months = 24, without = [] }: LifeOptions = {}) {
  const luck = dice(seed);
  const terms = {
    openedOn: addDays('2026-01-01', luck.between(0, 365)),
    limit: luck.oneOf([40_000_00, 90_000_00, 250_000_00]),
    cutDay: luck.oneOf(CUT_DAYS),
    daysToPay: luck.oneOf([10, 10, 10, 15, 30]),
  };
  const bank = new CardBank(terms);
  const acts: Record<Happening, Act> = happenings(bank, luck);
  const planned: [Day, number][] = [];
  const days: BankDay[] = [];

  const happen = (possible: readonly Happening[]) =>
    possible.flatMap(
      (name) => (luck.chance(YEARLY[name] / 365) && !without.includes(name) && acts[name]()) || []
    );

  function pay(amount: number): BankEvent {
    bank.pay(amount);
    return { type: 'payment', amount };
  }

  while (days.length < (months * 365) / 12) {
    const isCutDay = bank.today === bank.nextCut;
    const events = happen(isCutDay ? BEFORE_A_CUT : (Object.keys(YEARLY) as Happening[]));
    if (isCutDay && luck.chance(0.05)) events.push(pay(luck.between(100_00, 3000_00)));
    const statement = bank.cutIfDue();
    if (statement) {
      events.push({ type: 'cut', statement }, ...happen(AFTER_A_CUT));
      planned.push(...paymentsOf(statement, luck));
    }
    for (const [day, amount] of planned) if (day === bank.today) events.push(pay(amount));
    days.push({
      day: bank.today,
      events,
      position: statement && bank.atLastCut,
      figures: bank.figures(),
    });
    bank.nextDay();
  }
  return { terms, days, statements: bank.statements };
}
