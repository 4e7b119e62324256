const LOCK = 'kesedar-database';
const RELOAD_GRACE_MS = 700;

/** A browser lets one tab open the database. Others wait here until that tab closes. */
export function claimDatabase(onWait: () => void) {
  const notice = setTimeout(onWait, RELOAD_GRACE_MS);
  return new Promise<void>((claimed) => {
    void navigator.locks.request(LOCK, () => {
      claimed();
      return new Promise(() => {});
    });
  }).finally(() => clearTimeout(notice));
}
