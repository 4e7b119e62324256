import { once } from 'es-toolkit';
import { InsecurePageError } from './connection';

const LOCK = 'kesedar-database';
const RELOAD_GRACE_MS = 700;

const claim = once(async () => {
  if (!isSecureContext) throw new InsecurePageError();
  // Otherwise the browser may clear the records when it runs short of space.
  void navigator.storage.persist();
  return new Promise<void>((claimed) => {
    void navigator.locks.request(LOCK, () => {
      claimed();
      return new Promise(() => {});
    });
  });
});

/** A browser lets one tab open the database. Others wait here until that tab closes. */
export async function claimDatabase(onWait: () => void) {
  const notice = setTimeout(onWait, RELOAD_GRACE_MS);
  await claim().finally(() => clearTimeout(notice));
}

/** SQLite's worker stays broken once it has failed to start, so only a new page can try again. */
export const retryOpening = (_openAgain: () => unknown) => location.reload();
