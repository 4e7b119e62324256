// A device's clock is corrected by the server's, so that "later" means the same on all of them.
import { clamp } from 'es-toolkit';
import { DAY_MS } from '../calendar';
import { withDraft, type QueuedVersion } from '../record';

const UNNOTICED_MS = 1000;

/** What to add to the device's clock, and the server's time when that was measured. */
export interface ClockCorrection {
  offset: number;
  at: number;
}

/** The server read its clock at some moment of the call, so only the excess is an error. */
export function clockErrorOf(serverTime: number, sentAt: number, answeredAt: number) {
  const error = serverTime - clamp(serverTime, sentAt, answeredAt);
  return Math.abs(error) > UNNOTICED_MS ? error : 0;
}

/** A clock that was days out, and has since been set right, needs no correcting. */
export function correctedTime(clock: number, { offset, at }: ClockCorrection) {
  const setRight =
    Math.abs(offset) > DAY_MS && Math.abs(clock - at) < Math.abs(clock + offset - at);
  return setRight ? clock : clock + offset;
}

/**
 * Unsent edits, stamped again by the corrected clock. Each was made between the last sync and
 * now, so one that the correction would take outside that was made before the clock went wrong.
 */
export const restampEdits = (
  queued: readonly QueuedVersion[],
  error: number,
  { since, now }: { since: number; now: number }
) =>
  queued.flatMap(({ unsent: { lineage, edit }, ...version }): QueuedVersion[] => {
    if (!edit) return [];
    const moved = edit.at + error;
    const at = moved >= since && moved <= now ? moved : clamp(edit.at, since, now);
    const unsent = { lineage: withDraft(lineage, version.updatedAt), edit: { ...edit, at } };
    return [{ ...version, updatedAt: new Date(at).toISOString(), unsent }];
  });
