import { debtsOf, priceDebts } from '@kesedar/core/debt';
import memoizeOne from 'memoize-one';
import { useQuotes } from '~/entity/quote';
import { useBook } from '~/shared/db';
import { useToday } from '~/shared/lib';

// Computed once for each change, however many screens are mounted.
const lastDebts = memoizeOne(debtsOf);
const lastOverview = memoizeOne(priceDebts);

/** Accounts and dates, which a new price leaves as they are. */
export const useDebts = () => lastDebts(useBook(), useToday());

/** The same with totals in lira, at live prices. */
export const useDebtOverview = () => lastOverview(useDebts(), useQuotes());

export const useLoan = (id?: string) => useDebts().accounts.loan.find(({ loan }) => loan.id === id);

export const useOverdraft = (id?: string) =>
  useDebts().accounts.overdraft.find(({ overdraft }) => overdraft.id === id);

export const usePersonDebt = (id?: string) =>
  useDebts().accounts.person.find(({ debt }) => debt.id === id);

export const useNextDue = (id: string) => useDebts().dues.find(({ debt }) => debt.id === id);
