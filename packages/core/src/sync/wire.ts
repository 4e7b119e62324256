import { takeWhile } from 'es-toolkit';
import { z } from 'zod';
import { recordVersionSchema } from '../record';

/** Sizes count the characters of a record version's JSON. */
export const SYNC_LIMITS = {
  pageChanges: 500,
  pageSize: 2_000_000,
  recordSize: 2_000_000,
  recordDepth: 16,
  accountSize: 40_000_000,
};

/** Control characters and lone surrogates, which a database key cannot hold. */
const UNSTORABLE = /[\0-\x1f\ud800-\udfff]/u;
const changeSchema = recordVersionSchema.refine(({ id }) => !UNSTORABLE.test(id));

/** A malformed change reads as `null`, so that it cannot block the ones beside it. */
const changesSchema = z
  .array(z.unknown())
  .max(SYNC_LIMITS.pageChanges)
  .pipe(z.array(changeSchema.nullable().catch(null)));

export const syncRequestSchema = z.object({
  cursor: z.string().max(128).nullable(),
  changes: changesSchema.describe('Shaped like the changes of the reply.'),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const syncRefusalSchema = z.enum(['invalid_record', 'record_too_large', 'quota_exceeded']);
export type SyncRefusal = z.infer<typeof syncRefusalSchema>;

export const syncReplySchema = z.object({
  cursor: z.string(),
  changes: z.array(recordVersionSchema),
  more: z.boolean(),
  refused: z
    .array(z.object({ index: z.int(), code: syncRefusalSchema }))
    .describe('The changes that were not taken, by their place in the request.'),
  reset: z.boolean().describe('The cursor was unknown here: send every record again.'),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

/** As a device reads it: a later release may have stored kinds of record that this one lacks. */
export const receivedReplySchema = syncReplySchema.extend({ changes: changesSchema });
export type ReceivedReply = z.infer<typeof receivedReplySchema>;

/** The leading items that fit one call. The first always does. */
export function firstPage<Item>(items: readonly Item[], sizeOf: (item: Item) => number) {
  let size = 0;
  return takeWhile(items.slice(0, SYNC_LIMITS.pageChanges), (item) => {
    size += sizeOf(item);
    return item === items[0] || size <= SYNC_LIMITS.pageSize;
  });
}
