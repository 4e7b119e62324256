import { moversSchema, type Movers, type Quote } from '@kesedar/core/api';
import { istanbulDay } from '@kesedar/core/calendar';
import { groupBy, maxBy, sortBy } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import type { Api } from '../../context';
import { marketOf } from '../instruments';
import { DATA_ONLY, prepare, sendPrepared } from '../prepared';
import type { Board } from './board';
import { isJump } from './markets';

const MOST_MOVERS = 10;

const timeOf = ({ asOf, at }: Quote) => Date.parse(asOf ?? at);

/** Of the latest session alone. A move past the daily limit is a split, not a day's trading. */
function moversAmong(quotes: Quote[] = []) {
  const newest = maxBy(quotes, timeOf);
  const session = newest && istanbulDay(timeOf(newest));
  const traded = quotes.filter(
    (quote) =>
      istanbulDay(timeOf(quote)) === session &&
      !isJump(quote.instrumentId, quote.prevClose, quote.last)
  );
  const worstFirst = sortBy(traded, [({ last, prevClose }) => last / prevClose]);
  return {
    gainers: worstFirst
      .filter(({ last, prevClose }) => last > prevClose)
      .slice(-MOST_MOVERS)
      .reverse(),
    losers: worstFirst.filter(({ last, prevClose }) => last < prevClose).slice(0, MOST_MOVERS),
  };
}

export function serveMovers(app: Api, board: Board) {
  const moversAt = memoizeOne((_version: unknown) => {
    const quotes = board.listings().flatMap(({ id }) => board.quoteOf(id) ?? []);
    const { stock, fund } = groupBy(quotes, ({ instrumentId }) => marketOf(instrumentId));
    return prepare(
      JSON.stringify({ stocks: moversAmong(stock), funds: moversAmong(fund) } satisfies Movers)
    );
  });

  app.get(
    '/movers',
    {
      ...DATA_ONLY,
      schema: {
        summary: 'The Istanbul stocks and the funds that rose and fell most in the latest session',
        response: { 200: moversSchema },
      },
    },
    (request, reply) => sendPrepared(request, reply, moversAt(board.version()))
  );
}
