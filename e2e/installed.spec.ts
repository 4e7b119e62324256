import { readFileSync } from 'node:fs';
import { startStack } from '../dev/stack';
import { expect, field, fill, openWith, see, tap, test } from './support';
import { GOLD, trades } from './support/portfolio';
import { untilStored } from './support/storage';

let release = 1;

test.use({
  serviceWorkers: 'allow',
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixtures from this pattern.
    async ({}, provide) => {
      const worker = readFileSync('apps/mobile/dist/service-worker.js', 'utf8');
      const stack = await startStack({
        addHooks: (app) =>
          app.get('/service-worker.js', (_, reply) =>
            reply.type('text/javascript').send(`${worker}\n// release ${release}`)
          ),
      });
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],
});

const untilKept = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

const updateWaits = (page) =>
  page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));

test('the web app can be installed, and opens any screen with the server down', async ({
  page,
  stack,
}) => {
  await openWith(page, trades([GOLD, { quantity: '10', unitPrice: '3000' }]));
  await see(page, '₺33,000.00');
  await untilKept(page);
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);

  await untilStored(page, '["quotes"]');
  stack.switches.offline = true;
  await page.reload();
  await see(page, '₺33,000.00');
  await page.goto('/loan/new');
  await expect(field(page, 'Principal')).toBeVisible();
});

test('a new release leaves an open form alone, and takes over at the next launch', async ({
  page,
}) => {
  await page.goto('/holding/new');
  await untilKept(page);
  await tap(page, /^Gram gold/);
  await fill(page, { Quantity: '1,250' });

  release += 1;
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => updateWaits(page)).toBe(true);
  await expect(field(page, 'Quantity')).toHaveValue('1,250');

  // The browser puts the handover off while the old worker is busy.
  await expect(async () => {
    await page.goto('/');
    await see(page, '₺0.00');
    expect(await updateWaits(page)).toBe(false);
  }).toPass();
});
