import { queryOptions, type QueryKey } from '@tanstack/react-query';
import { desc, notInArray } from 'drizzle-orm';
import { limitAsync, noop } from 'es-toolkit';
import { queryClient } from '../lib/queryClient';
import { inTurn, readInTurn } from './connection';
import { replies } from './tables';

const MOST_REPLIES_KEPT = 300;

/** Replies join the line one or two at a time, so a user's save never waits behind dozens of charts. */
const inSpareTurn = limitAsync(inTurn, 1);
const readInSpareTurn = limitAsync(readInTurn, 2);

const saveReply = (key: string, body: unknown) =>
  inSpareTurn(async (db) => {
    const reply = { body, savedAt: Date.now() };
    await db
      .insert(replies)
      .values({ key, ...reply })
      .onConflictDoUpdate({ target: replies.key, set: reply });
    const newest = db.select({ key: replies.key }).from(replies).orderBy(desc(replies.savedAt));
    await db.delete(replies).where(notInArray(replies.key, newest.limit(MOST_REPLIES_KEPT)));
  });

/** Gives a query that has no answer yet the one kept on the device. */
export async function recallReply(queryKey: QueryKey) {
  const isAnswered = () => queryClient.getQueryData(queryKey) !== undefined;
  if (isAnswered()) return;
  const [saved] = await readInSpareTurn(({ select }) =>
    select('select body, saved_at from replies where key = ?', [JSON.stringify(queryKey)])
  );
  // An answer may have come during the read. Setting data would replace it, or clear its failure.
  if (!saved || isAnswered()) return;
  const [body, updatedAt] = saved as [string, number];
  queryClient.setQueryData(queryKey, JSON.parse(body), { updatedAt });
}

/**
 * Options for a query whose last answer is kept on the device. That answer shows at once, and
 * stays as `data` beside `isError` when the server cannot be reached.
 */
export const cachedQuery = <Data>(
  queryKey: readonly (string | number)[],
  load: (previous: Data | undefined) => Promise<Data>
) =>
  queryOptions({
    queryKey,
    queryFn: async ({ client }) => {
      await recallReply(queryKey);
      const previous = client.getQueryData<Data>(queryKey);
      const fresh = await load(previous);
      // A slow or full disk must not keep a fresh price off the screen.
      if (fresh !== previous) saveReply(JSON.stringify(queryKey), fresh).catch(noop);
      return fresh;
    },
  });
