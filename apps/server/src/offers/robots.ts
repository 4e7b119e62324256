import { memoize } from 'es-toolkit';
import robotsParser from 'robots-parser';
import { ROBOT_NAME, SourceError, type SourceRequest } from '../outbound';

const LEAST_SPACING_MS = 1000;

export class ClosedToRobots extends SourceError {
  constructor() {
    super('Closed by robots.txt');
  }
}

/** By RFC 9309 a missing file allows everything, and one that cannot be fetched allows nothing. */
function emptyIfMissing(error: unknown) {
  const status = (error instanceof SourceError && error.status) || 0;
  if (status >= 400 && status < 500 && status !== 429) return '';
  throw error;
}

/** For one visit: asks only for what robots.txt allows, and no faster than its crawl delay. */
export function obeyingRobots(request: SourceRequest): SourceRequest {
  const rulesAt = memoize(async (url: string) =>
    robotsParser(url, await request(url).catch(emptyIfMissing))
  );
  return async (url) => {
    const rules = await rulesAt(new URL('/robots.txt', url).href);
    if (!rules.isAllowed(url, ROBOT_NAME)) throw new ClosedToRobots();
    const crawlDelayMs = (rules.getCrawlDelay(ROBOT_NAME) ?? 0) * 1000;
    return request(url, {
      spacingMs: Math.max(crawlDelayMs, LEAST_SPACING_MS),
      headers: { 'accept-language': 'tr' },
    });
  };
}
