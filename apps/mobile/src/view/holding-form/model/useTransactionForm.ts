import type { Day } from '@kesedar/core/calendar';
import { toDecimal } from '@kesedar/core/money';
import {
  holdingIdOf,
  isEquityHeavy,
  isQuoted,
  purchaseTaxOf,
  quoteOfHolding,
  RATE_NAMES,
  saleWithholdingOf,
  transactionFormSchema,
  transactionProposals,
  unitCurrencyOf,
  type Transaction,
  type TransactionFormValues,
} from '@kesedar/core/portfolio';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useHoldingText, usePositions } from '~/entity/holding';
import { useQuotes } from '~/entity/quote';
import { useProposals, useSchemaForm } from '~/shared/form';
import { useToday } from '~/shared/lib';
import { useDayMarket } from './useDayMarket';
import { usePriceCheck } from './usePriceCheck';

export function useTransactionForm(initial: TransactionFormValues, editing?: Transaction) {
  const today = useToday();
  const context = { positions: usePositions(), editing };
  const schema = transactionFormSchema(context, today);
  const form = useSchemaForm(schema, initial);
  const [taxWanted, setTaxWanted] = useState(false);

  const typed = { ...initial, ...useWatch({ control: form.control }) };
  const holdingId = holdingIdOf(typed);
  const stored = context.positions.find(({ holding }) => holding.id === holdingId)?.holding;
  const market = useDayMarket(typed, stored);
  const marketAtFirst = useDayMarket(initial, stored);
  const quote = quoteOfHolding(typed, useQuotes());
  const { fullName } = useHoldingText();
  const proposalContext = {
    ...context,
    today,
    equityHeavy: isEquityHeavy(stored ?? typed, fullName),
    taxWanted,
    marketOn: (date: Day) => (date === typed.date ? market : marketAtFirst),
  };
  const proposals = transactionProposals(proposalContext);
  const fields = useProposals(form, proposals, {
    editing: editing !== undefined,
    follows: !editing && initial.price ? { price: false } : {},
  });
  const { values, isProposed, isTyped, enter, follow } = fields;

  return {
    ...fields,
    form,
    context,
    unpriced: isQuoted(values) && !quote,
    bidNow: quote && { amount: toDecimal(quote.bid), currency: unitCurrencyOf(values) },
    outcome: schema.safeParse(values).data?.outcome,
    tax: purchaseTaxOf(values),
    saleWithholding: saleWithholdingOf(values, proposalContext),
    typedRates: RATE_NAMES.filter(
      (name) => values[name] && (isTyped(name) || !proposals[name]?.wasTaken)
    ),
    confirmPrice: usePriceCheck(values, market, initial),
    addTax() {
      setTaxWanted(true);
      follow('fee');
    },
    /** Between unit price and total. A typed one leads the other, and comes back on the way back. */
    swapPrice() {
      const { price, otherPrice, pricedBy } = values;
      const isOwn = price !== '' && !isProposed('price');
      enter('pricedBy', pricedBy === 'total' ? 'unitPrice' : 'total');
      enter('otherPrice', isOwn ? price : '');
      if (otherPrice && !isOwn) enter('price', otherPrice);
      else follow('price');
    },
  };
}

export type TransactionFormState = ReturnType<typeof useTransactionForm>;

export interface FormPartProps {
  state: TransactionFormState;
}
