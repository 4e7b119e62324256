import {
  isQuoted,
  TRANSACTION_RULES,
  unitCurrencyOf,
  hasPendingRates,
} from '@kesedar/core/portfolio';
import { difference, union } from 'es-toolkit';
import { useState } from 'react';
import { holdingDisplayOf, TRANSACTION_DISPLAYS } from '~/entity/holding';
import type { TransactionFormState } from './useTransactionForm';

const PARTS = ['place', 'fee', 'currency', 'rates', 'note'] as const;
type Part = (typeof PARTS)[number];

/** The fields that most people skip stay folded until they matter, and then stay in sight. */
export function useFolds(state: TransactionFormState, newHolding: boolean) {
  const { values, typedRates, context } = state;
  const rules = TRANSACTION_RULES[values.kind];
  const isPaid = rules.price === 'paid' && isQuoted(values);
  const isForeign = values.currency !== unitCurrencyOf(values);
  const offered: Record<Part, boolean> = {
    place: newHolding,
    fee: isPaid,
    currency: isPaid || TRANSACTION_DISPLAYS[values.kind].form === 'dividend',
    rates: rules.flow !== 'none',
    note: true,
  };
  const matters: Record<Part, boolean> = {
    place:
      Boolean(holdingDisplayOf(values).asksPlace || values.bank) ||
      context.positions.some(
        ({ holding }) => holding.instrumentId === values.instrumentId && holding.bank
      ),
    fee: values.fee !== '',
    currency: isForeign,
    rates:
      isForeign ||
      typedRates.length > 0 ||
      Boolean(context.editing && hasPendingRates(context.editing)),
    note: values.note !== '',
  };

  const [opened, setOpened] = useState<readonly Part[]>([]);
  const shown = union(
    opened,
    PARTS.filter((part) => matters[part])
  );
  if (shown.length > opened.length) setOpened(shown);
  return {
    shows: (part: Part) => offered[part] && shown.includes(part),
    folded: difference(PARTS, shown).filter((part) => offered[part]),
    open: (parts: readonly Part[]) => setOpened(union(shown, parts)),
  };
}

export type Folds = ReturnType<typeof useFolds>;
