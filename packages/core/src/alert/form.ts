import { z } from 'zod';
import { istanbulDay } from '../calendar';
import { decimalField, underField } from '../form';
import { isSecurity, isStock } from '../market';
import { Big, toDecimal, type Decimal } from '../money';
import { PAYMENT_METHODS } from '../offer';
import { isMet, readingOf, type Watched } from './check';
import { tradingDayOf, type AlertMarket } from './market';
import { priceAlertSchema, QUOTE_SIDES, type AlertTerms } from './records';

const LARGEST_MOVE = 100;

const levelField = decimalField();

const fields = z.object({
  kind: priceAlertSchema.shape.kind,
  level: levelField,
  side: z.enum(QUOTE_SIDES),
  method: z.enum(PAYMENT_METHODS),
});

/** What a form's choices watch, without those that its kind has no use for. */
export const watchedIn = (
  subject: string,
  { kind, side, method }: Omit<Watched, 'subject'>
): Watched => ({
  kind,
  subject,
  side: (kind === 'above' || kind === 'below') && !isSecurity(subject) ? side : undefined,
  method: kind === 'offer' ? method : undefined,
});

/** A price that has been reached already is refused. A move that has waits for another day. */
export const alertFormSchema = (subject: string, market: AlertMarket) =>
  fields
    .transform((values): AlertTerms => ({
      ...watchedIn(subject, values),
      level: values.level,
      sharesOf:
        isStock(subject) && values.kind !== 'move' ? tradingDayOf(subject, market) : undefined,
    }))
    .refine(
      ({ kind, level }) => kind !== 'move' || Number(level) <= LARGEST_MOVE,
      underField('level', 'tooLarge')
    )
    .refine(
      (terms) => terms.kind === 'move' || !isMet(terms, readingOf(terms, market)),
      underField('level', 'alerts:form.reached')
    )
    .transform((terms) =>
      isMet(terms, readingOf(terms, market))
        ? { ...terms, quietOn: istanbulDay(market.now) }
        : terms
    );

/** The percentage by which a price must change to reach a level, which may be half typed. */
export function percentToLevel(price: Decimal, text: string) {
  const level = levelField.safeParse(text).data;
  return level && toDecimal(new Big(level).minus(price).times(100).div(price));
}
