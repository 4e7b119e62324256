// A shop whose feed has stopped keeps serving its last price, so being read proves nothing.
import { HOUR_MS } from '@kesedar/core/calendar';
import type { Listing } from './readers/listing';

/** Shops round to as much as ten lira a gram, and some reprice only now and then. */
const GOLD_MOVE = 0.005;
const GRACE_MS = HOUR_MS;

interface Standing {
  since: number;
  /** The market's gram price then. */
  gramPrice?: number;
  frozen?: true;
}

/** Since when each listing of a page has shown the prices that it shows. */
export type Standings = Record<string, Standing>;

export const standingKeyOf = ({ link, title, cardPrice, transferPrice }: Listing) =>
  JSON.stringify([link, title, cardPrice, transferPrice]);

/** Only a new price thaws a frozen one. Gold coming back to where it was does not. */
export function standingAfter(
  known: Standing | undefined,
  at: number,
  gramPrice?: number
): Standing {
  if (!known) return { since: at, gramPrice };
  const move = Math.abs(Number(gramPrice) / Number(known.gramPrice) - 1);
  return move > GOLD_MOVE && at - known.since > GRACE_MS ? { ...known, frozen: true } : known;
}
