import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '@kesedar/core/calendar';
import PQueue from 'p-queue';
import { SourceError } from './source-error';

const MAX_WAITING_ON_DEMAND = 60;
const LONGEST_WAIT_MS = MINUTE_MS;
/** A host that says it has more requests left than this is believed over our own spacing. */
const AMPLE_ALLOWANCE = 3;

export interface Turn {
  /** The least time between this reply and the next request to the same host. */
  spacingMs?: number;
  /** Asked for by a user: refused when too many are waiting. */
  onDemand?: boolean;
}

function statedPauseMs(headers: Headers) {
  const seconds = Number(headers.get('retry-after') ?? headers.get('ratelimit-reset'));
  return seconds > 0 ? Math.min(seconds * 1000, HOUR_MS) : MINUTE_MS;
}

/** Lets one request at a time through to a host, no faster than it allows. */
export function createHostGate(now: () => number, signal: AbortSignal) {
  const queue = new PQueue({ concurrency: 1 });
  let opensAt = 0;
  let refused = false;
  // Each round has one poll and one user's request, so that neither kind can starve the other.
  const rounds = { current: 0, polls: 0, users: 0 };

  async function waitUntilOpen() {
    const waitMs = opensAt - now();
    if (waitMs <= 0) return;
    if (refused || waitMs > LONGEST_WAIT_MS) throw new SourceError('Rate limited', 429);
    await sleep(waitMs, undefined, { signal });
  }

  return function pass<Reply extends { status: number; headers: Headers }>(
    { spacingMs = 0, onDemand }: Turn,
    send: () => Promise<Reply>
  ) {
    if (onDemand && queue.size >= MAX_WAITING_ON_DEMAND)
      throw new SourceError('Too many waiting', 429);
    const line = onDemand ? 'users' : 'polls';
    const round = (rounds[line] = Math.max(rounds[line] + 1, rounds.current));
    const takeTurn = async () => {
      rounds.current = round;
      await waitUntilOpen();
      refused = false;
      const reply = await send().finally(() => (opensAt = now() + spacingMs));
      const allowance = reply.headers.get('ratelimit-remaining');
      refused = reply.status === 429;
      if (refused || allowance === '0') opensAt = now() + statedPauseMs(reply.headers);
      else if (Number(allowance) > AMPLE_ALLOWANCE) opensAt = 0;
      return reply;
    };
    return queue.add(takeTurn, { priority: -round });
  };
}
