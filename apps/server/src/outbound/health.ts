import type { SourceHealth } from '@kesedar/core/api';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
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

export async function recordAttempt(db: Db, { name, at, failed, problem }: Attempt) {
  const state = { problem: problem ?? null, lastAttempt: at, lastSuccess: failed ? undefined : at };
  await db
    .insert(sourceStates)
    .values({ name, failures: Number(failed), ...state })
    .onConflictDoUpdate({
      target: sourceStates.name,
      set: { failures: failed ? sql`${sourceStates.failures} + 1` : 0, ...state },
    });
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
