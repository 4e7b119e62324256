// How versions are stamped. A user's edit takes the time, and is at least a step after what it
// replaces. The app's own write is a millisecond after, so any edit of the same version beats it.
import { z } from 'zod';
import { instantSchema } from '../schema';
import { withFields } from './fields';
import type { RecordData, RecordVersion } from './version';

const EDIT_STEP_MS = 50;
const MOST_DRAFTS = 20;

const BEFORE_ANY_VERSION = new Date(0).toISOString();

/** Always later than the version it replaces, so a slow clock still wins its own edit. */
export const nextUpdatedAt = (now: number, replaced = BEFORE_ANY_VERSION) =>
  new Date(Math.max(now, Date.parse(replaced) + EDIT_STEP_MS)).toISOString();

export const automaticUpdatedAt = (replaced = BEFORE_ANY_VERSION) =>
  new Date(Date.parse(replaced) + 1).toISOString();

/** Whether two stamps can be those of one edit to several records. */
export const areOneAct = (one = '', other = '') =>
  Math.abs(Date.parse(one) - Date.parse(other)) <= EDIT_STEP_MS;

export const lineageSchema = z.object({
  base: instantSchema.describe("The `updatedAt` of the server's version that the writer had."),
  drafts: z.array(instantSchema).max(MOST_DRAFTS).describe('Those of its own versions since.'),
});
export type Lineage = z.infer<typeof lineageSchema>;

export const lineageFrom = (base = BEFORE_ANY_VERSION): Lineage => ({ base, drafts: [] });

export const withDraft = ({ base, drafts }: Lineage, updatedAt: string): Lineage => ({
  base,
  drafts: [...drafts, updatedAt].slice(-MOST_DRAFTS),
});

/** Whether a version holds no user's edit beyond those that a writer knew of. */
export function knowsOf({ base, drafts }: Lineage, { updatedAt }: RecordVersion) {
  const since = (stamp: string) => Date.parse(updatedAt) - Date.parse(stamp);
  return (
    since(base) < EDIT_STEP_MS || drafts.map(since).some((gap) => gap >= 0 && gap < EDIT_STEP_MS)
  );
}

/** What a device remembers of a version until the server has acknowledged it. */
export interface Unsent {
  lineage: Lineage;
  /** When the user last changed the record, and its fields before their first unsent change. */
  edit?: { at: number; before: RecordData | null };
}

export type HeldVersion = RecordVersion & { unsent?: Unsent | null };
export type QueuedVersion = RecordVersion & { unsent: Unsent };

/** As an account that has never held the record is to see it. */
export const withoutPast = ({ unsent: { edit }, ...version }: QueuedVersion): QueuedVersion =>
  withFields(version, {
    unsent: { lineage: lineageFrom(), edit: edit && { ...edit, before: null } },
  });
