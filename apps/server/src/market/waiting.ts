import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 8000;

/** The outcome, or undefined once a user has waited long enough. The work itself goes on. */
export const ifInTime = <Result>(work: Promise<Result>) =>
  Promise.race([work, sleep(PATIENCE_MS, undefined, { ref: false })]);

/** Callers that ask for the same key at the same time share one piece of work. */
export function singleFlight<Result>() {
  const underWay = new Map<string, Promise<Result>>();
  return (key: string, start: () => Promise<Result>) => {
    const work = underWay.get(key) ?? start().finally(() => underWay.delete(key));
    underWay.set(key, work);
    return work;
  };
}
