// What the transaction form fills in, and when it doubts what was typed.
import { istanbulDay, type Day } from '../calendar';
import { decimalField, type Proposals } from '../form';
import { Big, toDecimal, type Decimal, type LiraRates } from '../money';
import { bearsExchangeTax, convertPrice, exchangeTaxOn } from './draft';
import type { TransactionFormValues as Values } from './form';
import { priceCurrencyOf } from './price';
import type { RateName, Transaction } from './records';

/** A day's market: live for today, else the close on both sides and the central bank's rates. */
export interface DayMarket {
  bid?: Decimal;
  ask?: Decimal;
  rates?: LiraRates;
}

interface ProposalContext {
  today: Day;
  marketOn: (date: Day) => DayMarket;
  editing?: Transaction;
  /** The holding has no quote, so the form asks what it is worth. */
  unquoted: boolean;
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

const isTrade = ({ kind }: Values) => kind === 'buy' || kind === 'sell';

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
  const total = values.kind === 'buy' && bearsExchangeTax(values) && totalOf(values.price, values);
  return total ? exchangeTaxOn(total, values.date) : undefined;
}

export function transactionProposals(context: ProposalContext): Proposals<Values> {
  const { today, marketOn, editing, unquoted, taxWanted } = context;

  function rate(name: RateName) {
    const published = editing && marketOn(editing.date).rates?.[name];
    // A rate saved on its own day was the live one, which no bulletin repeats.
    const wasLive = editing?.date === istanbulDay(new Date(editing?.entryOrder ?? 0).toISOString());
    const differs = !wasLive && published && editing[name] && editing[name] !== published;
    return {
      from: ['date'] as const,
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
        (taxWanted || (editing ? editing.fee : values.date === today && values.bank)) &&
        purchaseTaxOf(values)?.amount,
    },
    usdTry: rate('usdTry'),
    eurTry: rate('eurTry'),
    currentPrice: {
      from: ['price'],
      value: (values) =>
        unquoted &&
        values.kind === 'buy' &&
        values.date === today &&
        values.currency === priceCurrencyOf(values.instrumentId) &&
        unitPriceOf(values.price, values),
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
