import { debtOverview, type Book, type Day, type DebtOverview } from '@kesedar/core';
import { useBook } from '~/shared/db';
import { useToday } from '~/shared/lib';

let latest: { book: Book; today: Day; overview: DebtOverview } | undefined;

/** Computed once for each change, however many screens are mounted. */
function overviewOf(book: Book, today: Day) {
  if (latest?.book !== book || latest.today !== today)
    latest = { book, today, overview: debtOverview(book, today) };
  return latest.overview;
}

export const useDebts = () => overviewOf(useBook(), useToday());

export const useLoan = (id?: string) => useDebts().loans.find(({ loan }) => loan.id === id);

export const useOverdraft = (id?: string) =>
  useDebts().overdrafts.find(({ overdraft }) => overdraft.id === id);
