// A tax or commission that has a row of its own, beside the trades or the dividend that it is for.
import type { LeftOut, TradeEvent, TradeRow } from '@kesedar/core/document';
import { toKurus, type Kurus } from '@kesedar/core/money';
import { groupBy, partition, sumBy } from 'es-toolkit';
import { withoutDates } from '../layout/dates';
import { findFigures, kurusOf, looksLikeMoney } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { leaveOut, type Row } from '../layout/rows';
import { isMetal } from './metals';
import { printedIn } from './printed';
import type { ListContext } from './row';
import type { TradeKey } from './words';

/** What can be charged for, with the row that it was read from. */
export interface Booked {
  row: Row<TradeKey>;
  entry: TradeRow | Extract<TradeEvent, { kind: 'dividend' }>;
}

const sideOf = ({ entry }: Booked) => ('side' in entry ? entry.side : undefined);

/** What each kind of charge falls on. A tax is one row's, and a commission may be the whole day's. */
const KINDS: { words: RegExp; fallsOn: (booked: Booked) => unknown; isShared?: boolean }[] = [
  { words: /temettu|kar payi|dividend|\bnra\b/, fallsOn: (booked) => !sideOf(booked) },
  { words: /stopaj|withholding/, fallsOn: (booked) => sideOf(booked) !== 'buy' },
  {
    words: /kambiyo/,
    fallsOn: (booked) => sideOf(booked) === 'buy' && isMetal(booked.entry.symbol),
  },
  { words: /vergisi/, fallsOn: () => false },
  { words: /bsmv/, fallsOn: sideOf, isShared: true },
  { words: /./, fallsOn: sideOf, isShared: true },
];

function figureOf(row: Row<TradeKey>, table: Table<TradeKey>) {
  const { plainest } = printedIn(row, table, false);
  const money = findFigures(withoutDates(row.folded)).filter(looksLikeMoney);
  // With no column of amounts, it is the debit before the balance, or else the row's only sum.
  const [unplaced] =
    money.length === 1 && !hasColumn(table, 'balance')
      ? money
      : money.slice(-2, -1).filter(({ sign }) => sign === 'minus');
  return plainest.amount ?? plainest.total ?? unplaced;
}

function shareOut(whole: Kurus, entries: Booked['entry'][]) {
  let [charge, traded] = [whole, sumBy(entries, ({ amount }) => toKurus(amount))];
  for (const entry of entries) {
    const share = Math.round(charge * (toKurus(entry.amount) / traded));
    charge -= share;
    traded -= toKurus(entry.amount);
    if ('side' in entry) entry.fee = (toKurus(entry.fee ?? 0) + share) / 100;
    else entry.amount = (toKurus(entry.amount) - share) / 100;
  }
}

const dayOf = ({ date }: Row<TradeKey>) => [date?.year, date?.month, date?.date].join();

/** Adds each charge to the fees of its day's trades, or takes it off the dividend. Gives the rest. */
export function applyCharges(
  charges: readonly Row<TradeKey>[],
  booked: readonly Booked[],
  { table, countsGrams }: ListContext
) {
  if (charges.length === 0) return [];
  const byDay = groupBy(booked, ({ row }) => dayOf(row));
  const kinds = KINDS.map((kind) => ({ ...kind, paid: new Set<Booked>() }));

  function chargedBy(row: Row<TradeKey>) {
    const kind = kinds.find(({ words }) => words.test(row.folded));
    const liable = (kind && !countsGrams && byDay[dayOf(row)]?.filter(kind.fallsOn)) || [];
    const words = new Set(row.text.split(/[^A-Z\d]+/));
    // The row may name the asset. It follows what it charges for, unless the newest comes first.
    const likeliest = [
      ({ entry }: Booked) => words.has(entry.symbol),
      (one: Booked) => !kind?.paid.has(one),
    ].reduce((left, fits) => (left.some(fits) ? left.filter(fits) : left), liable);
    const [above, below] = partition(likeliest, (one) => one.row.y < row.y);
    const [near, nearest] =
      above.length > 0 ? [above, above.slice(-1)] : [below, below.slice(0, 1)];
    const charged = kind?.isShared ? near : nearest;
    for (const one of charged) kind?.paid.add(one);
    return charged.map(({ entry }) => entry);
  }

  return charges.flatMap((row): LeftOut[] => {
    const [entries, figure] = [chargedBy(row), figureOf(row, table)];
    const charge = figure && kurusOf(figure);
    if (entries.length === 0)
      return [leaveOut(row, KINDS[0]?.words.test(row.folded) ? 'unsupported' : 'cash')];
    if (charge === 0 && figure?.hasKurus) return [leaveOut(row, 'no_amount')];
    if (!charge || charge >= sumBy(entries, ({ amount }) => toKurus(amount)))
      return [leaveOut(row, 'unreadable')];
    shareOut(charge, entries);
    return [];
  });
}
