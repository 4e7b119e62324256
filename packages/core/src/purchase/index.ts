// A cash price against the same thing in instalments.
import { orderBy, range, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { daysBetween, monthIndex } from '../calendar';
import {
  MAX_CARD_INSTALMENTS,
  partPeriod,
  placeSpend,
  presentValue,
  rateOfParts,
  type CardLedger,
} from '../card';
import { comingMonths, type DebtOverview } from '../debt';
import { decimalField, kurusField, optionalField, wholeNumberField } from '../form';
import { LIRA } from '../market';
import { toDecimal, type Decimal } from '../money';
import type { RunningDeposit } from '../portfolio';

/** Above any deposit's monthly rate, and below most yearly ones typed by mistake. */
const MOST_EARNED = 15;
const ONE_LIRA = 1_00;
const MONTH_DAYS = 365 / 12;

export const purchaseForm = z.object({
  cashPrice: kurusField(),
  part: kurusField(),
  instalments: wholeNumberField(2, MAX_CARD_INSTALMENTS),
  /** A percentage a month, after tax. */
  earns: optionalField(decimalField({ allowZero: true, max: MOST_EARNED, decimals: 2 })),
});
export type Purchase = z.output<typeof purchaseForm>;

/** The first instalment is taken to be paid a month after the purchase. */
export function comparePurchase({ cashPrice, part, instalments, earns = '0' }: Purchase) {
  const parts = range(instalments).map(() => part);
  const advantage = cashPrice - Math.round(presentValue(parts, Number(earns) / 100));
  const cheaper = advantage > 0 ? 'instalments' : 'cash';
  return {
    total: part * instalments,
    monthlyRate: toDecimal(rateOfParts(cashPrice, parts) * 100, 4),
    /** What instalments save in today's money. Below zero, cash does. */
    advantage,
    winner: Math.abs(advantage) < ONE_LIRA ? 'neither' : cheaper,
  } as const;
}

/** What the lira deposits earn in a month after withholding, each weighed by its size. */
export function depositEarnings(deposits: readonly RunningDeposit[]): Decimal | undefined {
  const terms = deposits.flatMap(({ holding, term }) =>
    holding.instrumentId === LIRA.id ? term : []
  );
  const principal = sumBy(terms, (term) => Number(term.principal));
  const monthly = sumBy(terms, ({ net, days }) => (Number(net) / days) * MONTH_DAYS);
  return principal > 0 ? toDecimal((monthly * 100) / principal, 2) : undefined;
}

function onCard(ledger: CardLedger, { part, instalments }: Purchase) {
  const { calendar, today, available } = ledger;
  const amount = part * instalments;
  const placed = placeSpend({ date: today, instalments, deferral: 0, earlier: 'owed' }, ledger);
  const dueDate = (no: number) =>
    calendar.dueDate(partPeriod({ ...placed, amount, instalments }, no, calendar));
  return {
    ledger,
    fits: amount <= available,
    firstDue: dueDate(1),
    lastDue: dueDate(instalments),
    daysToPay: daysBetween(today, dueDate(1)),
    payments: range(instalments).map((index) => ({ date: dueDate(index + 1), amount: part })),
  };
}

export type CardChoice = ReturnType<typeof onCard>;

/** The purchase made today on each card: those with room for it first, then by days to pay. */
export const cardChoices = (ledgers: readonly CardLedger[], purchase: Purchase) =>
  orderBy(
    ledgers.map((ledger) => onCard(ledger, purchase)),
    ['fits', 'daysToPay'],
    ['desc']
  );

/** All that would fall due in the month of the first instalment. */
export function firstMonthWith(debts: DebtOverview, { firstDue, payments }: CardChoice) {
  const month = monthIndex(firstDue);
  const due = comingMonths(debts, month - monthIndex(debts.today) + 1).at(-1)?.amount ?? 0;
  return due + sumBy(payments, ({ date, amount }) => (monthIndex(date) === month ? amount : 0));
}
