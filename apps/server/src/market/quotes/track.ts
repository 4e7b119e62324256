import type { SourceRequest } from '../../outbound';

/** One row of a source's reply, not yet checked. With no `ask` it only names the instrument. */
export interface Reading {
  id: string;
  name?: string;
  bid?: number;
  ask?: number;
  /** The previous close of the ask. */
  prevClose?: number;
  asOf?: number;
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
  /** It takes a request per stock, so it reads only wanted stocks that no better source has. */
  isPerStock?: boolean;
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

export interface GoodPrice extends Sides {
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
  readAt: number;
  good?: GoodPrice;
  /** A jump that waits to be confirmed. */
  held?: Sides & { since: number; asOf?: number };
}
