import { expect } from '@playwright/test';

const isOnDisk = (page, wanted) =>
  page.evaluate(async (text) => {
    async function holds(entry) {
      if (entry.kind === 'file') return (await (await entry.getFile()).text()).includes(text);
      return (await Array.fromAsync(entry.values(), holds)).includes(true);
    }
    return holds(await navigator.storage.getDirectory());
  }, wanted);

/** Replies and the chosen currency show before they are saved, so a reload must wait for that. */
export const untilStored = (page, wanted) =>
  expect(async () => {
    expect(await isOnDisk(page, wanted)).toBe(true);
    // SQLite commits by deleting its journal.
    expect(await isOnDisk(page, 'kesedar.db-journal')).toBe(false);
  }).toPass({ timeout: 20_000 });
