import { groupBy, sumBy } from 'es-toolkit';
import type { Day } from '../calendar';
import type { Kurus } from '../money';

export const INTEREST_KINDS = ['interestPaid', 'interestAdded'] as const;
export const MOVEMENT_KINDS = ['payment', 'draw', ...INTEREST_KINDS] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export interface LogLine {
  kind: MovementKind;
  amount: Kurus;
  date: Day;
}

export interface InterestLine extends LogLine {
  id: string;
  kind: (typeof INTEREST_KINDS)[number];
  statementDate: Day;
  settles: boolean;
}

/** One line of an overdraft's log. */
export type Movement = InterestLine | (LogLine & { id: string; kind: 'payment' | 'draw' });

export const isInterestKind = (kind: MovementKind) => kind !== 'payment' && kind !== 'draw';

export const isInterest = (movement: Movement): movement is InterestLine =>
  isInterestKind(movement.kind);

const EFFECT_ON_BALANCE: Record<MovementKind, number> = {
  draw: 1,
  payment: -1,
  interestAdded: 1,
  interestPaid: 0,
};

export const netDrawn = (log: readonly LogLine[]): Kurus =>
  sumBy(log, ({ kind, amount }) => amount * EFFECT_ON_BALANCE[kind]);

/** The balance at the end of each day on which something was logged, oldest first. */
export function dayBalances(log: readonly LogLine[]) {
  const byDay = groupBy(log, ({ date }) => date);
  let balance = 0;
  return Object.keys(byDay)
    .sort()
    .map((date) => ({ date, balance: (balance += netDrawn(byDay[date] ?? [])) }));
}

/** How far the balance stood below zero, at its deepest. */
const deepestCredit = (log: readonly LogLine[]) =>
  dayBalances(log).reduce((deepest, { balance }) => Math.max(deepest, -balance), 0);

/** By how much a change to the log would repay, on some day, more than had been drawn by then. */
export const overpaidBy = (before: readonly LogLine[], after: readonly LogLine[]): Kurus =>
  Math.max(0, deepestCredit(after) - deepestCredit(before));
