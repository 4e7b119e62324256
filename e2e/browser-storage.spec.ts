import { expect, see, tap, test } from './support';

const OPENED = 'Add your first holding';

test('the browser is asked to keep the records', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await page.goto('/');
  await see(page, OPENED);
  expect(await page.evaluate('askedToPersist')).toBe(true);
});

test('over plain HTTP the app says that it needs HTTPS', async ({ page }) => {
  // A loopback address counts as secure, so the page is given what any other would find.
  await page.addInitScript(`
    Object.defineProperty(window, 'isSecureContext', { value: false });
    delete Navigator.prototype.locks;
    delete Navigator.prototype.storage;`);
  await page.goto('/');
  await see(page, /only for pages served over HTTPS/);
});

test('Retry opens the records once the browser has room for them', async ({ page, stack }) => {
  const devtools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: stack.url, quotaSize });
  await setQuota(1);
  await page.goto('/');
  await see(page, /has free space/);
  await setQuota(undefined);
  await tap(page, 'Retry');
  await see(page, OPENED);
});
