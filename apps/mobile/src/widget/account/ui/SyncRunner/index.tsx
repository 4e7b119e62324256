import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { readQueue, syncNow, useAccount, useSyncRound } from '~/entity/account';
import { useBook } from '~/shared/db';

/** Lets a run of edits travel together. */
const QUIET_MS = 800;

async function sendEdits(userId: string) {
  const { waiting, refused } = await readQueue();
  if (waiting > refused) await syncNow(userId);
}

function AccountSync({ userId }: { userId: string }) {
  const book = useBook();
  useSyncRound(userId);
  useEffect(() => {
    const timer = setTimeout(() => sendEdits(userId).catch(noop), QUIET_MS);
    return () => clearTimeout(timer);
  }, [book, userId]);
  return null;
}

/** Keeps a signed-in device in step for as long as it is mounted. */
export function SyncRunner() {
  const account = useAccount();
  return account?.syncs && <AccountSync userId={account.userId} />;
}
