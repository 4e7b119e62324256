// What the transaction form fills in, and when it doubts what was typed.
import { istanbulDay, type Day } from '../calendar';
import { dayField, decimalField, kurusText, wholeNumberField, type Proposals } from '../form';
import { BANK_NAMES } from '../market';
import {
  Big,
  fixedToDecimal,
  parseFixed,
  toDecimal,
  toKurus,
  type Decimal,
  type LiraRates,
} from '../money';
import type { DayValue } from './day-values';
import { currentTermOf, depositWithholdingOf, interestPaidOn } from './deposit';
import { convertPrice, exchangeTaxOn, holdingBefore, type DraftContext } from './draft';
import type { TransactionFormValues as Values } from './form-values';
import { holdingRulesOf, priceCurrencyOf } from './holding-kinds';
import { MAX_TERM_DAYS } from './names';
import type { RateName } from './records';
import { countedOn, TRANSACTION_RULES } from './transaction-kinds';
import { withholdingOnPart } from './withholding';

/** A day's market: live for today, else the close on both sides and the central bank's rates. */
export interface DayMarket {
  bid?: Decimal;
  ask?: Decimal;
  /** For units with no price paid. The rates are then those of its day. */
  value?: DayValue;
  rates?: LiraRates;
}

interface ProposalContext extends DraftContext {
  today: Day;
  marketOn: (date: Day) => DayMarket;
  equityHeavy: boolean;
  /** The user asked for the bank's tax where it is not added by itself. */
  taxWanted: boolean;
}

/** Beyond this many times the market price, or below its inverse, a slip is likelier than a deal. */
const DOUBTFUL_RATIO = 3;

const numberIn = (text: string) => decimalField().safeParse(text).data;

function totalOf(price: string, { pricedBy, quantity }: Pick<Values, 'pricedBy' | 'quantity'>) {
  const [amount, count] = [numberIn(price), pricedBy === 'total' ? '1' : numberIn(quantity)];
  return amount && count && toDecimal(new Big(amount).times(count), 2);
}

function unitPriceOf(price: string, { pricedBy, quantity }: Pick<Values, 'pricedBy' | 'quantity'>) {
  const [amount, count] = [numberIn(price), pricedBy === 'total' ? numberIn(quantity) : '1'];
  return amount && count && toDecimal(new Big(amount).div(count));
}

const isTrade = ({ kind }: Values) => TRANSACTION_RULES[kind].price === 'paid';

function marketPriceOf({ kind, instrumentId, currency }: Values, market: DayMarket) {
  const quoted = kind === 'sell' ? market.bid : market.ask;
  return (
    quoted && convertPrice(quoted, priceCurrencyOf(instrumentId), currency, market.rates ?? {})
  );
}

/** A price typed before switching between unit price and total leads, and else the market's. */
function proposedPrice(values: Values, market: DayMarket) {
  const { pricedBy, quantity, otherPrice } = values;
  if (pricedBy === 'unitPrice' && otherPrice)
    return unitPriceOf(otherPrice, { pricedBy: 'total', quantity });
  const unitPrice = otherPrice || marketPriceOf(values, market);
  return pricedBy === 'total'
    ? totalOf(unitPrice ?? '', { pricedBy: 'unitPrice', quantity })
    : unitPrice;
}

/** The tax that a bank would collect on the purchase in the form. */
export function purchaseTaxOf(values: Values) {
  const total =
    values.kind === 'buy' && holdingRulesOf(values).exchangeTax && totalOf(values.price, values);
  return total ? exchangeTaxOn(total, values.date) : undefined;
}

/** What would be withheld from the fund sale in the form, and the rates that it rests on. */
export function saleWithholdingOf(values: Values, context: ProposalContext) {
  if (values.kind !== 'sell' || !holdingRulesOf(values).withholding) return undefined;
  const [quantity, price] = [numberIn(values.quantity), unitPriceOf(values.price, values)];
  if (!quantity || !price || context.equityHeavy || values.currency !== 'TRY') return undefined;
  const { lots } = holdingBefore(context, values, values.date);
  const tax = withholdingOnPart(lots, parseFixed(quantity), parseFixed(price));
  if (!tax?.amount) return undefined;
  return { amount: kurusText(toKurus(fixedToDecimal(tax.amount))), rates: tax.rates };
}

/** The withholding on the deposit term in the form. */
export function termWithholdingOf({ currency, date, days }: Values) {
  const length = wholeNumberField(1, MAX_TERM_DAYS).safeParse(days).data;
  const start = dayField().safeParse(date).data;
  return length && start ? depositWithholdingOf(currency, start, length) : undefined;
}

function dayValueIn({ instrumentId, currency }: Values, { value, rates = {} }: DayMarket) {
  return value && convertPrice(value.bid, priceCurrencyOf(instrumentId), currency, rates);
}

export function transactionProposals(context: ProposalContext): Proposals<Values> {
  const { today, marketOn, editing, taxWanted } = context;

  function rate(name: RateName) {
    const published = editing && marketOn(editing.date).rates?.[name];
    // A rate saved on its own day was the live one, which no bulletin repeats.
    const wasLive = editing && countedOn(editing) === istanbulDay(editing.entryOrder);
    const differs = !wasLive && published && editing[name] && editing[name] !== published;
    return {
      from: ['date', 'valuedOn'] as const,
      value: ({ date }: Values) => marketOn(date).rates?.[name],
      wasTaken: !editing?.typedRates?.includes(name) && !differs,
    };
  }

  return {
    price: {
      from: ['kind', 'date', 'currency', ...(editing?.total ? (['quantity'] as const) : [])],
      value: (values) => isTrade(values) && proposedPrice(values, marketOn(values.date)),
    },
    fee: {
      from: ['kind', 'date', 'quantity', 'price'],
      // The tax on a past purchase is on its receipt, and is never added unasked.
      value: (values) =>
        saleWithholdingOf(values, context)?.amount ??
        ((taxWanted ||
          (editing ? editing.fee : values.date === today && BANK_NAMES.has(values.bank))) &&
          purchaseTaxOf(values)?.amount),
    },
    dayValue: {
      from: ['kind', 'date'],
      value: (values) => dayValueIn(values, marketOn(values.date)),
      wasTaken: true,
    },
    valuedOn: {
      from: ['kind', 'date'],
      value({ date }) {
        const { day = date } = marketOn(date).value ?? {};
        return day > date && day;
      },
      wasTaken: true,
    },
    usdTry: rate('usdTry'),
    eurTry: rate('eurTry'),
    withholding: { from: ['date', 'days'], value: (values) => termWithholdingOf(values)?.rate },
    interest: {
      from: ['date'],
      value(values) {
        if (TRANSACTION_RULES[values.kind].needs !== 'runningTerm') return undefined;
        const term = currentTermOf(holdingBefore(context, values, values.date));
        return term && kurusText(toKurus(interestPaidOn(term, values.date)));
      },
    },
  };
}

/** The typed and the market's unit price, when they are too far apart to save without asking. */
export function doubtfulPrice(values: Values, market: DayMarket) {
  const [typed, usual] = [unitPriceOf(values.price, values), marketPriceOf(values, market)];
  if (!isTrade(values) || !typed || !usual) return undefined;
  const ratio = Number(typed) / Number(usual);
  return ratio > DOUBTFUL_RATIO || ratio < 1 / DOUBTFUL_RATIO ? { typed, usual } : undefined;
}
