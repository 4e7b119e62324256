import { debtOverview } from '@kesedar/core/debt';
import memoizeOne from 'memoize-one';
import { useBook } from '~/shared/db';
import { useToday } from '~/shared/lib';

/** Computed once for each change, however many screens are mounted. */
const overviewOf = memoizeOne(debtOverview);

export const useDebts = () => overviewOf(useBook(), useToday());

export const useLoan = (id?: string) => useDebts().loans.find(({ loan }) => loan.id === id);

export const useOverdraft = (id?: string) =>
  useDebts().overdrafts.find(({ overdraft }) => overdraft.id === id);
