import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';

const PATIENCE_MS = 8000;

/** The outcome, or undefined once a user has waited long enough. The work itself goes on. */
export const ifInTime = <Result>(work: Promise<Result>, patienceMs = PATIENCE_MS) =>
  Promise.race([work, sleep(patienceMs, undefined, { ref: false })]);

/** Callers that ask for the same key at the same time share one piece of work. */
export function singleFlight<Result>() {
  const underWay = new Map<string, Promise<Result>>();
  return (key: string, start: () => Promise<Result>) => {
    const work = underWay.get(key) ?? start().finally(() => underWay.delete(key));
    underWay.set(key, work);
    return work;
  };
}

/** Callers that ask for the same key within a while share one answer. */
export function sharedFor<Result>(ttl: number, now: () => number) {
  const answers = new LRUCache<string, Promise<Result>>({
    max: 500,
    ttl,
    ttlResolution: 0,
    perf: { now },
  });
  return (key: string, start: () => Promise<Result>) => {
    const known = answers.get(key);
    if (known) return known;
    const answer = start();
    answers.set(key, answer);
    answer.catch(() => answers.delete(key));
    return answer;
  };
}
