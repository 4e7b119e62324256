import { groupBy, sumBy } from 'es-toolkit';
import type { Quote } from '../api';
import { LIRA } from '../market';
import { Big, toKurus, toLira, type Kurus } from '../money';

/** A whole number of hundredths of a unit: kuruş, cents, or hundredths of a gram or of a coin. */
export type Hundredths = number;

export interface Sum {
  /** An instrument's id: `try`, `usd`, `gram-gold`, `quarter-gold`. */
  unit: string;
  amount: Hundredths;
  /** Owed to the user rather than by them. */
  incoming?: boolean;
}

export type UnitQuotes = ReadonlyMap<string, Pick<Quote, 'bid' | 'ask'>>;

export const inLira = (amount: Kurus): Sum => ({ unit: LIRA.id, amount });

/** What is owed has to be bought, at the ask. What comes in can be sold, at the bid. */
export function liraValueOf({ unit, amount, incoming }: Sum, quotes: UnitQuotes): Kurus | null {
  if (unit === LIRA.id || amount === 0) return amount;
  const price = quotes.get(unit)?.[incoming ? 'bid' : 'ask'];
  return price ? toKurus(new Big(toLira(amount)).times(price)) : null;
}

export interface LiraTotal {
  total: Kurus;
  /** What the total leaves out for want of a price. */
  unpriced: Sum[];
}

export function liraTotalOf(sums: readonly Sum[], quotes: UnitQuotes): LiraTotal {
  const unpriced: Sum[] = [];
  let total = 0;
  for (const sum of sums) {
    const value = liraValueOf(sum, quotes);
    if (value === null) unpriced.push(sum);
    else total += value;
  }
  return { total, unpriced };
}

export const isOutgoing = ({ incoming }: Sum) => !incoming;

export const sumsByUnit = (sums: readonly Sum[]): Sum[] =>
  Object.entries(groupBy(sums, ({ unit }) => unit)).map(([unit, alike]) => ({
    unit,
    amount: sumBy(alike, ({ amount }) => amount),
  }));
