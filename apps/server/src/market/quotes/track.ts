import type { SourceRequest } from '../../outbound';
import type { MarketName } from '../instruments';

/** One row of a source's reply, not yet checked. With no `ask` it only names the instrument. */
export interface Reading {
  id: string;
  name?: string;
  bid?: number;
  ask?: number;
  /** The previous close of the ask. */
  prevClose?: number;
  asOf?: number;
  /** The source says that there is no such instrument. */
  isUnknown?: boolean;
}

export interface QuoteSource {
  name: string;
  everyMs: number;
  /** The source is degraded when one of these is missing. */
  expects?: readonly string[];
  /** For these it goes before the sources listed ahead of it. */
  primaryFor?: readonly string[];
  /** A daily fixing is never the live price, so it is always served with its own age. */
  isFixing?: boolean;
  /** Together, such sources name every instrument of this market. */
  lists?: MarketName;
  /** It takes a request per stock of this market, so it reads only those that no better source has. */
  perStockOf?: MarketName;
  delayMinutes?: number;
  read(request: SourceRequest, now: number, stockIds: string[]): Promise<Reading[]>;
}

const SLOW_REPLY_MS = 15_000;

/** One missed poll is forgiven, since changing source moves a price by itself. */
export const isRecent = ({ everyMs }: QuoteSource, at: number, now: number) =>
  now - at <= 2 * everyMs + SLOW_REPLY_MS;

export interface Sides {
  bid: number;
  ask: number;
}

/** A bank's or a dealer's price in its dealing hours, and the market's bid for the gram just then. */
export interface Dealt extends Sides {
  at: number;
  gram?: number;
}

export interface Dealing {
  isOutOfHours?: boolean;
  /** The last price in dealing hours on each of the last two such days, newest first. */
  dealt?: Dealt[];
}

export interface GoodPrice extends Sides, Dealing {
  prevClose?: number;
  /** This source's last ask of the trading day before. */
  spareClose?: number;
  asOf: number;
  changedAt: number;
  /** When the source last showed life in this instrument's market. */
  movedAt: number;
  confirmedAt: number;
}

/** What one source has said of one instrument. */
export interface Track {
  id: string;
  name?: string;
  isUnknown?: boolean;
  readAt: number;
  good?: GoodPrice;
  /** A jump that waits to be confirmed. */
  held?: Sides & { since: number; asOf?: number };
}
