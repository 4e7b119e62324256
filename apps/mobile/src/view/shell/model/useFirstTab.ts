import { debtsOf } from '@kesedar/core/debt';
import { positionsOf } from '@kesedar/core/portfolio';
import { useState } from 'react';
import { useBook } from '~/shared/db';
import { useToday } from '~/shared/lib';

/** Debts for someone with debts and no holdings. It is settled at launch. */
export function useFirstTab() {
  const book = useBook();
  const today = useToday();
  const [first] = useState(() =>
    positionsOf(book).length === 0 && debtsOf(book, today).count > 0 ? 'debts' : 'index'
  );
  return first;
}
