// A split or a rights issue changes a share's price and not its worth, so a level follows it.
import { addDays, istanbulDay } from '../calendar';
import { DATE_DOUBT_DAYS, dilutedPrice, isStock, splitsIn, type Split } from '../market';
import { Big, toDecimal } from '../money';
import { tradingDayOf, type AlertMarket } from './market';
import type { AlertTerms } from './records';

const LOWEST_PRICE = 0.01;

const listOf = (id: string, { stocks }: AlertMarket) =>
  stocks.find(({ instrumentId }) => instrumentId === id);

/** Oldest first, each with the first and the last day on which the price can have stepped. */
const increasesOf = (id: string, market: AlertMarket) =>
  splitsIn(listOf(id, market)?.actions ?? []).map((split) => {
    const doubt = split.isExDate ? 0 : DATE_DOUBT_DAYS;
    return { ...split, first: addDays(split.date, -doubt), last: addDays(split.date, doubt) };
  });

function restated<Alert extends AlertTerms>(alert: Alert, increases: Split[]): Alert {
  const { level, sharesOf, rang } = alert;
  const since = sharesOf && !rang ? increases.filter(({ date }) => date > sharesOf) : [];
  const latest = since.at(-1);
  if (!latest) return alert;
  const price = since.reduce((before, { terms }) => dilutedPrice(before, terms), Number(level));
  const rounded = new Big(Math.max(price, LOWEST_PRICE)).round(2, Big.roundHalfUp);
  return { ...alert, level: toDecimal(rounded), sharesOf: latest.date };
}

/** Gives the same alert when the stock's shares have not changed since it was set. */
export const inTodaysShares = <Alert extends AlertTerms>(alert: Alert, market: AlertMarket) =>
  restated(
    alert,
    increasesOf(alert.subject, market).filter(
      ({ date }) => date <= tradingDayOf(alert.subject, market)
    )
  );

/** An alert after the increases that the price surely reflects, and after all that it may. */
export function eitherWay(alert: AlertTerms, market: AlertMarket) {
  const increases = increasesOf(alert.subject, market);
  return [
    increases.filter(({ last }) => last <= tradingDayOf(alert.subject, market)),
    increases.filter(({ first }) => first <= istanbulDay(market.now)),
  ].map((made) => restated(alert, made));
}

/** On that day a source's previous close may be in the old shares or in the new. */
export const hasIncreaseToday = (id: string, market: AlertMarket) =>
  increasesOf(id, market).some(({ date }) => date === istanbulDay(market.now));

/** The shares may have changed since the alert was set, and no whole list of increases tells. */
export function awaitsIncreases({ subject, sharesOf }: AlertTerms, market: AlertMarket) {
  const { state = 'pending' } = listOf(subject, market) ?? {};
  return (
    isStock(subject) &&
    sharesOf !== istanbulDay(market.now) &&
    ['pending', 'failed'].includes(state)
  );
}
