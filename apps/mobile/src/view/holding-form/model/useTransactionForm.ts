import { convertTyped } from '@kesedar/core/market';
import { toDecimal, type Decimal } from '@kesedar/core/money';
import {
  bearsExchangeTax,
  convertPrice,
  exchangeTaxOn,
  LIRA_ID,
  priceCurrencyOf,
  quoteOfHolding,
  transactionFormSchema,
  type Transaction,
  type TransactionFormValues,
} from '@kesedar/core/portfolio';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePositions } from '~/entity/holding';
import { digitsOf, useDayRates, useIsStale, usePriceOn, useQuotes } from '~/entity/quote';
import { useSchemaForm } from '~/shared/form';
import { useToday } from '~/shared/lib';

const PROPOSED_FIELDS = ['price', 'fee', 'usdTry', 'eurTry', 'currentPrice'] as const;
type ProposedField = (typeof PROPOSED_FIELDS)[number];

/** The live price on the user's side for today, else that day's close, as the form asks for it. */
function useMarketPrice(values: TransactionFormValues, isToday: boolean) {
  const { instrumentId, kind, date, currency, pricedBy, quantity } = values;
  const quote = quoteOfHolding(values, useQuotes([instrumentId]));
  const stale = useIsStale(quote?.at);
  const close = usePriceOn(quote?.instrumentId ?? instrumentId, date);
  const rates = useDayRates(date);

  const live = quote && !stale && toDecimal(kind === 'sell' ? quote.bid : quote.ask);
  const quoted = isToday ? live : close && toDecimal(close, digitsOf(instrumentId).decimals);
  const unitPrice =
    quoted && convertPrice(quoted, priceCurrencyOf(instrumentId), currency, rates ?? {});
  const total =
    unitPrice && convertTyped({ field: 'quantity', text: quantity }, unitPrice).values.amount;
  return { quote, rates, price: pricedBy === 'total' ? total : unitPrice };
}

/** A transaction's form, in which each field the user has not typed in follows a proposal. */
export function useTransactionForm(initial: TransactionFormValues, editing?: Transaction) {
  const today = useToday();
  const context = { positions: usePositions(), editing };
  const schema = transactionFormSchema(context, today);
  const form = useSchemaForm(schema, initial);
  const values = { ...initial, ...useWatch({ control: form.control }) };
  const [typed, setTyped] = useState<Partial<Record<ProposedField, boolean>>>({
    price: initial.price !== '',
    fee: editing !== undefined,
  });

  const { kind, date, instrumentId } = values;
  const isToday = date === today;
  const market = useMarketPrice(values, isToday);
  const outcome = schema.safeParse(values).data?.outcome;
  const tax =
    kind === 'buy' && bearsExchangeTax(values) && exchangeTaxOn(outcome?.gross ?? '0', date);
  const saved = date === editing?.date ? editing : undefined;
  const unquoted = !market.quote && instrumentId !== LIRA_ID;
  const paidAsQuoted =
    kind === 'buy' && isToday && values.currency === priceCurrencyOf(instrumentId);

  const proposals: Record<ProposedField, Decimal | false | undefined> = {
    price: (kind === 'buy' || kind === 'sell') && market.price,
    // The tax on a past purchase is on its receipt, and is never added unasked.
    fee: isToday && values.bank && outcome && tax && tax.amount,
    usdTry: saved?.usdTry ?? market.rates?.usdTry,
    eurTry: saved?.eurTry ?? market.rates?.eurTry,
    currentPrice: unquoted && paidAsQuoted && outcome && toDecimal(outcome.unitPrice),
  };
  useEffect(() => {
    for (const name of PROPOSED_FIELDS) {
      const defaultValue = proposals[name] || '';
      // As a default, so that a proposal alone is not unsaved work.
      if (!typed[name] && values[name] !== defaultValue) form.resetField(name, { defaultValue });
    }
  });

  return {
    form,
    values,
    context,
    outcome,
    tax,
    unquoted,
    isProposed: (name: ProposedField) => !typed[name] && values[name] !== '',
    /** Props for a field that follows a proposal until it is typed in. */
    proposed: (name: ProposedField) => ({
      name,
      onEdit: () => setTyped((were) => ({ ...were, [name]: true })),
    }),
    enter(name: keyof TransactionFormValues, value: string) {
      setTyped((were) => ({ ...were, [name]: true }));
      form.setValue(name, value, { shouldDirty: true });
      form.clearErrors();
    },
  };
}

export type TransactionFormState = ReturnType<typeof useTransactionForm>;
