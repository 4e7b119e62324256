import { takeWhile } from 'es-toolkit';
import { z } from 'zod';
import { ENTITIES, lineageSchema, recordVersionSchema } from '../record';
import { instantSchema } from '../schema';

/** A client of this protocol keeps the records that it cannot read. Release 1.0 names none. */
export const SYNC_PROTOCOL = 2;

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
const KINDS = new Set<string>(ENTITIES);
const changeSchema = recordVersionSchema
  .extend({ lineage: lineageSchema.optional() })
  .refine(({ entity, id }) => KINDS.has(entity) && !UNSTORABLE.test(id));
export type SyncChange = z.infer<typeof changeSchema>;

/** A malformed change reads as `null`, so that it cannot block the ones beside it. */
const pageOf = <Change>(schema: z.ZodType<Change>) =>
  z
    .array(z.unknown())
    .max(SYNC_LIMITS.pageChanges)
    .pipe(z.array(schema.nullable().catch(null)));

export const syncRequestSchema = z.object({
  protocol: z.int().optional().describe('2, from a client that keeps what it cannot read.'),
  sentAt: instantSchema.optional().describe('By the clock that stamped the changes.'),
  cursor: z.string().max(128).nullable(),
  changes: pageOf(changeSchema).describe(
    'Shaped like the changes of the reply, each with an optional `lineage`.'
  ),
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
  deferred: z
    .array(z.int())
    .describe("The changes to send again after reading this reply's time and changes."),
  serverTime: instantSchema,
});
export type SyncReply = z.infer<typeof syncReplySchema>;

/** As a device reads it, from a server of any release. */
export const receivedReplySchema = syncReplySchema
  .partial({ deferred: true, serverTime: true })
  .extend({ changes: pageOf(recordVersionSchema) });
export type ReceivedReply = z.infer<typeof receivedReplySchema>;

/** The leading items that fit one call. The first always does. */
export function firstPage<Item>(items: readonly Item[], sizeOf: (item: Item) => number) {
  let size = 0;
  return takeWhile(items.slice(0, SYNC_LIMITS.pageChanges), (item) => {
    size += sizeOf(item);
    return item === items[0] || size <= SYNC_LIMITS.pageSize;
  });
}
