// What the transaction form holds, and which kinds it moves between.
import type { Day } from '../calendar';
import { currentTermOf } from './deposit';
import { holdingFormValues } from './holding-forms';
import { holdingRulesOf, isQuoted, unitCurrencyOf } from './holding-kinds';
import type { TransactionKind } from './names';
import type { Position } from './positions';
import type { HoldingKey, TransactionTerms } from './records';
import { bonusPercentOf } from './steps';
import { TRANSACTION_RULES } from './transaction-kinds';

/** Every kind shares one set of values, so that switching kind keeps what was typed. */
export function transactionFormValues(
  kind: TransactionKind,
  holding: HoldingKey,
  given: Partial<TransactionTerms> & { date: Day },
  destination?: HoldingKey
) {
  const isValued = TRANSACTION_RULES[kind].price === 'dayValue';
  const price = given.total ?? given.unitPrice ?? (isQuoted(holding) ? '' : '1');
  return {
    ...holdingFormValues(holding),
    kind,
    date: given.date,
    note: given.note ?? '',
    quantity: given.quantity ?? '',
    pricedBy: given.total ? ('total' as const) : ('unitPrice' as const),
    price: isValued ? '' : price,
    /** What was typed as the total while the unit price is shown, or the other way round. */
    otherPrice: '',
    dayValue: isValued ? price : '',
    valuedOn: given.valuedOn ?? '',
    currency: given.currency ?? unitCurrencyOf(holding),
    fee: given.fee ?? '',
    usdTry: given.usdTry ?? '',
    eurTry: given.eurTry ?? '',
    bonusPercent: kind === 'bonus' && given.factor ? bonusPercentOf(given) : '',
    divisor: given.divisor ?? '1',
    factor: given.factor ?? '',
    toType: destination?.type ?? holding.type,
    toBank: destination?.bank ?? '',
    yearlyRate: given.term?.yearlyRate ?? '',
    days: String(given.term?.days ?? ''),
    withholding: given.term?.withholding ?? '',
    interest: given.interest ?? '',
    interestUse: given.interestUse ?? 'added',
    currentPrice: '',
  };
}
export type TransactionFormValues = ReturnType<typeof transactionFormValues>;

/** Where a holding's next transaction starts from: today, or a deposit's maturity and last term. */
export function nextTermsOf(position: Position, today: Day) {
  const term = currentTermOf(position);
  return { date: term && term.maturity < today ? term.maturity : today, term };
}

/** The kinds that one form switches between, such as bought, already mine and a gift. */
export function kindsBeside(values: TransactionFormValues) {
  const { family } = TRANSACTION_RULES[values.kind];
  const kinds = holdingRulesOf(values).transactions;
  return family ? kinds.filter((kind) => TRANSACTION_RULES[kind].family === family) : [];
}
