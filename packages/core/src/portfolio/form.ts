import { z } from 'zod';
import type { Day } from '../calendar';
import { dayField, decimalField, labelField, optionalField, precisionFault } from '../form';
import { unitOf } from '../market';
import { Big, currencySchema, MAX_KURUS, signOf, toDecimal, toLira } from '../money';
import { heldOn, previewTransaction, type DraftContext } from './draft';
import { LIRA_ID, priceCurrencyOf } from './price';
import { holdingSchema, type HoldingKey, type TransactionTerms } from './records';
import { bonusPercentOf, type TransactionKind } from './steps';

const rateField = optionalField(decimalField({ max: 100_000 }));
const ratioField = decimalField({ max: 100_000, decimals: 7 });

export const holdingFormSchema = holdingSchema
  .pick({ type: true, instrumentId: true })
  .extend({ bank: labelField });

export const holdingFormValues = ({ type, instrumentId, bank = '' }: HoldingKey) => ({
  type,
  instrumentId,
  bank,
});

export const manualPriceFormSchema = z.object({ price: decimalField() });

/** Every kind shares one set of values, so that switching kind keeps what was typed. */
export function transactionFormValues(
  kind: TransactionKind,
  holding: HoldingKey,
  given: Partial<TransactionTerms> & { date: Day }
) {
  const isLira = holding.instrumentId === LIRA_ID;
  return {
    ...holdingFormValues(holding),
    kind,
    date: given.date,
    quantity: given.quantity ?? '',
    pricedBy: given.total ? ('total' as const) : ('unitPrice' as const),
    price: kind === 'gift' ? '' : (given.total ?? given.unitPrice ?? (isLira ? '1' : '')),
    /** What was typed as the total while the unit price is shown, or the other way round. */
    otherPrice: '',
    currency: given.currency ?? priceCurrencyOf(holding.instrumentId),
    fee: given.fee ?? '',
    usdTry: given.usdTry ?? '',
    eurTry: given.eurTry ?? '',
    bonusPercent: kind === 'bonus' && given.factor ? bonusPercentOf(given) : '',
    divisor: given.divisor ?? '1',
    factor: given.factor ?? '',
    currentPrice: '',
  };
}
export type TransactionFormValues = ReturnType<typeof transactionFormValues>;

function fieldsByKind(today: Day) {
  const dated = holdingFormSchema.extend({
    date: dayField({ notAfter: today }),
    currentPrice: optionalField(decimalField()),
  });
  const rated = dated.extend({ currency: currencySchema, usdTry: rateField, eurTry: rateField });
  return z.discriminatedUnion('kind', [
    rated.extend({
      kind: z.enum(['buy', 'sell']),
      quantity: decimalField(),
      pricedBy: z.enum(['unitPrice', 'total']),
      price: decimalField(),
      fee: optionalField(decimalField({ allowZero: true, decimals: 2 })),
    }),
    rated.extend({ kind: z.literal('gift'), quantity: decimalField() }),
    rated.extend({ kind: z.literal('dividend'), price: decimalField({ decimals: 2 }) }),
    dated.extend({ kind: z.literal('bonus'), bonusPercent: ratioField }),
    dated.extend({ kind: z.literal('split'), divisor: ratioField, factor: ratioField }),
  ]);
}

function termsOf(fields: z.output<ReturnType<typeof fieldsByKind>>): TransactionTerms {
  const split = { side: 'split', date: fields.date, currency: 'TRY' } as const;
  if (fields.kind === 'split') return { ...split, factor: fields.factor, divisor: fields.divisor };
  if (fields.kind === 'bonus')
    return { ...split, factor: toDecimal(new Big(fields.bonusPercent).times('0.01').plus(1)) };

  const { date, currency, usdTry, eurTry } = fields;
  const rated = { date, currency, usdTry, eurTry };
  if (fields.kind === 'dividend') return { ...rated, side: 'dividend', total: fields.price };
  const { quantity } = fields;
  if (fields.kind === 'gift') return { ...rated, side: 'buy', quantity, unitPrice: '0' };
  return {
    ...rated,
    side: fields.kind,
    quantity,
    [fields.pricedBy]: fields.price,
    fee: fields.fee,
  };
}

/** The field at fault and its message, where sound fields make an unsound transaction. */
function faultOf(kind: TransactionKind, outcome: ReturnType<typeof previewTransaction>) {
  if (new Big(outcome.gross).gt(toLira(MAX_KURUS))) return ['price', 'amountTooLarge'] as const;
  if (signOf(outcome.net) < 0) return ['fee', 'feeOverAmount'] as const;
  if ((kind === 'bonus' || kind === 'split') && signOf(outcome.heldBefore) <= 0)
    return ['date', 'nothingHeld'] as const;
  if (!outcome.oversells) return undefined;
  const field = kind === 'bonus' ? 'bonusPercent' : kind === 'split' ? 'factor' : 'quantity';
  return [field, outcome.uncovered ? 'oversell' : 'starvesSale'] as const;
}

/** The same fields hold money for one holding, and grams or coins for another. */
function precisionFaults(values: TransactionFormValues, context: DraftContext) {
  const { instrumentId, quantity, pricedBy, price, date } = values;
  const unit = unitOf(instrumentId);
  // A part of a coin that is already on record can still be edited and sold.
  const splitsCoin =
    unit === 'piece' &&
    precisionFault(quantity, 0) &&
    ![context.editing?.quantity, heldOn(context, values, date)].includes(quantity);
  return {
    quantity: splitsCoin
      ? 'portfolio:errors.partOfCoin'
      : unit === 'money' && precisionFault(quantity, 2),
    price: pricedBy === 'total' && precisionFault(price, 2),
  };
}

/** Gives what to save, what it would do, and any current price that was set by hand. */
export const transactionFormSchema = (context: DraftContext, today: Day) =>
  z
    .preprocess((values: TransactionFormValues, check) => {
      for (const [field, message] of Object.entries(precisionFaults(values, context)))
        if (message) check.addIssue({ code: 'custom', path: [field], message });
      return values;
    }, fieldsByKind(today))
    .transform((fields, check) => {
      const terms = termsOf(fields);
      const outcome = previewTransaction(context, fields, terms);
      const [field, fault] = faultOf(fields.kind, outcome) ?? [];
      if (field)
        check.addIssue({ code: 'custom', path: [field], message: `portfolio:errors.${fault}` });
      return {
        holding: holdingFormValues(fields),
        terms,
        outcome,
        currentPrice: fields.currentPrice,
      };
    });

export type TransactionDraft = z.output<ReturnType<typeof transactionFormSchema>>;
