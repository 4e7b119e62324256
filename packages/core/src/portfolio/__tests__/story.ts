import { bookOfTrades, marketOfBids, TRADING_DAY } from '../../../../../dev/portfolio/trades';
import { applyVersions } from '../../book';
import { toDecimal } from '../../money';
import { applyProposals } from '../../form';
import {
  assertNoOversell,
  holdingIdOf,
  planDraft,
  positionsOf,
  transactionFormSchema,
  transactionFormValues,
  transactionProposals,
  valuePortfolio,
} from '..';

export const TODAY = TRADING_DAY;
export const NOON = Date.parse(`${TODAY}T09:00:00Z`);
export const GOLD = { type: 'gold-physical', instrumentId: 'gram-gold' };
export const THY = { type: 'stock', instrumentId: 'stock:THYAO' };

export const entry = (side, { holding = GOLD, ...terms }) => ({
  holding,
  terms: { side, date: '2026-01-05', currency: 'TRY', usdTry: '40', eurTry: '45', ...terms },
});
export const buy = (quantity, unitPrice, rest = {}) =>
  entry('buy', { quantity, unitPrice, ...rest });
export const sell = (quantity, unitPrice, rest = {}) =>
  entry('sell', { quantity, unitPrice, ...rest });
export const move = (quantity, holding, destination, rest = {}) => ({
  ...entry('transfer', { holding, quantity, toHoldingId: holdingIdOf(destination), ...rest }),
  destination,
});
export const PENDING = { usdTry: undefined, eurTry: undefined };

export const bookOf = (...trades) => bookOfTrades(trades);

/** Each quote is a bid, or the fields that differ from a price that has not moved today. */
export function marketOf(quotes) {
  const all = Object.entries({ usd: 40, eur: 45, ...quotes }).filter(([, quote]) => quote);
  const market = marketOfBids(Object.fromEntries(all.map(([id, q]) => [id, q.bid ?? q])));
  for (const [id, quote] of all) Object.assign(market.quotes.get(id), quote);
  return market;
}

export const valued = (book, quotes) => valuePortfolio(positionsOf(book), marketOf(quotes));

/** What a sync does: no rule is checked. */
export const merged = (book, writes) =>
  applyVersions(
    book,
    writes.map(({ entity, id, data }) => ({ entity, id, updatedAt: '', deleted: !data, data }))
  );

export function saved(book, writes) {
  const after = merged(book, writes);
  assertNoOversell(book, after);
  return after;
}

export const kurus = (figure) => figure && toDecimal(figure, 2);

/** The transaction form as the user leaves it, with every other field at its proposal. */
export function submitted(book, { kind, holding, ...typed }, market = {}) {
  const context = { positions: positionsOf(book) };
  const marketOn = () => ({ rates: { usdTry: '40', eurTry: '45' }, ...market });
  const { values } = applyProposals(
    { ...transactionFormValues(kind, holding, { date: TODAY }), ...typed },
    transactionProposals({ ...context, today: TODAY, marketOn }),
    { follows: Object.fromEntries(Object.keys(typed).map((name) => [name, false])) }
  );
  return transactionFormSchema(context, TODAY).safeParse(values);
}

export const writesOf = (book, form, market) =>
  planDraft(book, submitted(book, form, market).data, { newId: crypto.randomUUID(), now: NOON });

export const entered = (book, form, market) => saved(book, writesOf(book, form, market));
