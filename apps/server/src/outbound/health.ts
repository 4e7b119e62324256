import type { SourceHealth } from '@kesedar/core/api';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { unlessDatabaseAway } from '../http/errors';
import { sourceStates } from './tables';

export type SourceState = typeof sourceStates.$inferSelect;

export async function loadSourceStates(db: Db) {
  const states = await db.select().from(sourceStates);
  return new Map(states.map((state) => [state.name, state]));
}

interface Attempt {
  name: string;
  at: number;
  failed: boolean;
  problem?: string;
}

/** Each source's last attempt: in the database for all instances, and in memory for its outages. */
export function createSourceStates(db: Db) {
  const known = new Map<string, SourceState>();
  return {
    of: (name: string) => known.get(name),

    async catchUp() {
      for (const [name, stored] of await loadSourceStates(db)) {
        if (stored.lastAttempt >= (known.get(name)?.lastAttempt ?? 0)) known.set(name, stored);
      }
    },

    async record({ name, at, failed, problem }: Attempt) {
      const { failures = 0, lastSuccess = null } = known.get(name) ?? {};
      const state = {
        problem: problem ?? null,
        lastAttempt: at,
        ...(!failed && { lastSuccess: at }),
      };
      known.set(name, { name, lastSuccess, failures: failed ? failures + 1 : 0, ...state });
      await db
        .insert(sourceStates)
        .values({ name, failures: Number(failed), ...state })
        .onConflictDoUpdate({
          target: sourceStates.name,
          set: { failures: failed ? sql`${sourceStates.failures} + 1` : 0, ...state },
        })
        .catch(unlessDatabaseAway);
    },
  };
}

function verdict(state?: SourceState) {
  if (!state) return 'idle';
  if (state.failures > 0) return 'down';
  return state.problem ? 'degraded' : 'ok';
}

export const describeHealth = (name: string, on: boolean, state?: SourceState): SourceHealth => ({
  name,
  state: on ? verdict(state) : 'off',
  lastSuccess: state?.lastSuccess ? new Date(state.lastSuccess).toISOString() : null,
  problem: (on && state?.problem) || undefined,
});
