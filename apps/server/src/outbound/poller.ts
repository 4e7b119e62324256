import { MINUTE_MS } from '@kesedar/core/calendar';
import type { ServerContext } from '../context';
import { unlessDatabaseAway } from '../http/errors';
import type { SourceRequest } from './client';
import type { SourceState } from './health';
import { createLeases } from './leases';
import type { Sources } from './sources';

const LEASE_NAME = 'polling';
const LEASE_MS = 30_000;
const LONGEST_FIRST_RETRY_MS = 15 * MINUTE_MS;
const MAX_DOUBLINGS = 4;

export interface Job {
  name: string;
  everyMs: number;
  /** What it reads is served from memory, so it goes on while the database is away. */
  isInMemory?: boolean;
  /** Holds a due job back, for a source that is only read at times. */
  isNeeded?(): boolean | Promise<boolean>;
  /** Throws on an outage. Resolves to a few words when only part of the source could be read. */
  run(request: SourceRequest): Promise<string | void>;
}

function dueAt({ everyMs }: Job, state?: SourceState) {
  if (!state) return 0;
  if (state.failures === 0) return state.lastAttempt + everyMs;
  const doublings = Math.min(state.failures - 1, MAX_DOUBLINGS);
  return state.lastAttempt + Math.min(everyMs, LONGEST_FIRST_RETRY_MS) * 2 ** doublings;
}

/** The schedule follows from stored attempts, so a restart or a takeover asks nobody early. */
export function createPoller(context: ServerContext, sources: Sources) {
  const leases = createLeases(context);
  const jobs: Job[] = [];
  const running = new Set<Job>();

  async function run(job: Job) {
    running.add(job);
    try {
      if (job.isNeeded && !(await job.isNeeded())) return;
      await sources.attempt(job.name, job.run, (problem) => problem || undefined);
    } finally {
      running.delete(job);
    }
  }

  return {
    add(job: Job) {
      sources.declare(job.name);
      if (sources.isOn(job.name)) jobs.push(job);
    },
    /** On the leading instance, runs all due jobs side by side. Calls may overlap. */
    async runDue() {
      const leads =
        jobs.length > 0 && (await leases.take(LEASE_NAME, LEASE_MS).catch(unlessDatabaseAway));
      if (leads === false) return;
      // With no database the instances share nothing, so each reads the prices that it serves.
      const own = leads ? jobs : jobs.filter(({ isInMemory }) => isInMemory);
      if (leads) await sources.states.catchUp();
      const isDue = (job: Job) => dueAt(job, sources.states.of(job.name)) <= context.now();
      await Promise.all(own.filter((job) => !running.has(job) && isDue(job)).map(run));
    },
    /** Lets another instance take over at once. */
    resign: () => leases.release(LEASE_NAME),
  };
}

export type Poller = ReturnType<typeof createPoller>;
