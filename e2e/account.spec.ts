import { istanbulDay } from '@kesedar/core/calendar';
import { sampleRecords } from '../dev/sample';
import { card } from './debts.records';
import { test as base, control, expect, field, fill, openWith, see, tap, text } from './support';
import { askForCode, newEmail, signInAs } from './support/account';

/** A second browser profile, with a database of its own. */
const test = base.extend({
  tablet: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

const EMPTY = 'Add your first holding';

async function signInOn(devices, stack) {
  const email = newEmail();
  for (const device of devices) {
    await device.goto('/settings');
    await signInAs(device, stack, email);
    await see(device, /^(Up to date|Kayıtlar güncel)$/);
  }
  return email;
}

async function addGold(device, grams) {
  await tap(device, 'Portfolio', 'tab');
  await tap(device, 'Add');
  // An empty portfolio's button skips the sheet.
  const inSheet = control(device, 'Holding');
  await expect(inSheet.or(control(device, 'Add holding', 'heading'))).toBeVisible();
  if (await inSheet.isVisible()) await inSheet.click();
  await tap(device, /^Gram gold/);
  await fill(device, { Quantity: grams, 'Unit price': '3,000' });
  await tap(device, 'Save');
  await tap(device, 'Settings', 'tab');
}

async function syncAndSee(device, ...onPortfolio) {
  await tap(device, 'Settings', 'tab');
  await Promise.all([device.waitForResponse('/sync'), tap(device, 'Sync now')]);
  await see(device, 'Up to date');
  await tap(device, 'Portfolio', 'tab');
  await see(device, ...onPortfolio);
}

test('acceptance 12: a holding added on one device appears on the other after sync', async ({
  page,
  tablet,
  stack,
}) => {
  await signInOn([page, tablet], stack);
  await syncAndSee(tablet, EMPTY);

  const pushed = page.waitForResponse((reply) => /gram-gold/.test(reply.request().postData()));
  await addGold(page, '10');
  await pushed;
  await syncAndSee(tablet, 'Gram gold', /^₺33,000/);
});

test('purchases made on two devices while one is offline add up on reconnect', async ({
  page,
  tablet,
  stack,
}) => {
  await signInOn([page, tablet], stack);
  await page.context().setOffline(true);
  await addGold(page, '10');
  await see(page, 'Offline', /^2 changes waiting/);
  await addGold(tablet, '5');
  await syncAndSee(tablet, /^₺16,500/);

  await page.context().setOffline(false);
  await see(page, 'Up to date');
  for (const device of [page, tablet]) await syncAndSee(device, /^₺49,500/);
});

test('an ended session keeps its unsent changes through a restart, and sends them later', async ({
  page,
  tablet,
  stack,
}) => {
  const email = await signInOn([page, tablet], stack);
  await tablet.goto('about:blank');
  stack.switches.unauthorised = true;
  await addGold(page, '10');
  await see(page, 'Sync is off', /^You were signed out/);

  stack.switches.unauthorised = false;
  await page.reload();
  await signInAs(page, stack, email);
  await see(page, 'Up to date');
  await tablet.goto('/');
  await see(tablet, /^₺33,000/);
});

test("a guest's records reach another device, and can be deleted from both", async ({
  page,
  tablet,
  stack,
}) => {
  await openWith(page, sampleRecords(istanbulDay(Date.now()), false));
  await signInOn([page, tablet], stack);
  await syncAndSee(tablet, 'Gram gold');

  await tap(page, /^Delete all data/);
  await tap(page, /^From everywhere/);
  await tap(page, 'Delete everywhere');
  await see(page, /^Deleted\./);
  for (const device of [page, tablet]) await syncAndSee(device, EMPTY);
});

test('deleting the account signs out every device and leaves their records', async ({
  page,
  tablet,
  stack,
}) => {
  await signInOn([page, tablet], stack);
  await addGold(tablet, '10');
  await tap(page, /^Delete account/);
  await tap(page, 'Delete account');
  await see(page, 'Account deleted', 'Sync is off');

  await tablet.reload();
  await see(tablet, 'Sync is off');
  await tap(tablet, 'Portfolio', 'tab');
  await see(tablet, /^₺33,000/);
});

test('a new code replaces the first, and can be typed straight over it', async ({
  page,
  stack,
}) => {
  const email = newEmail();
  await page.clock.install();
  await page.goto('/sign-in');
  await askForCode(page, email);
  const first = await stack.inbox.latestCode(email);
  await see(page, /^You can ask for a new code/);
  await page.clock.fastForward(31_000);
  await tap(page, 'Send a new code');
  const second = await stack.inbox.latestCode(email);
  await see(page, 'A new code is on its way');

  await field(page, 'Six-digit code').pressSequentially(first);
  await see(page, /^That code is wrong/);
  await page.keyboard.type(second);
  await see(page, 'You are signed in', EMPTY);
  await expect(text(page, 'Enter your code')).toHaveCount(0);
});

test.describe('in Turkish', () => {
  test.use({ locale: 'tr-TR' });

  test('a card deleted on one device is back with its plan when the other has spent on it', async ({
    page,
    tablet,
    stack,
  }) => {
    await openWith(page, card);
    await signInOn([page, tablet], stack);
    for (const device of [page, tablet]) {
      await tap(device, 'Borçlar', 'tab');
      await tap(device, /^Everyday card/);
    }
    await page.context().setOffline(true);
    await tap(tablet, 'Diğer işlemler');
    await tap(tablet, 'Kartı sil');
    await see(tablet, /silinsin mi\?$/);
    await Promise.all([
      tablet.waitForResponse((reply) => /"deleted":true/.test(reply.request().postData())),
      tap(tablet, 'Kartı sil'),
    ]);

    await tap(page, 'Harcama ekle');
    await fill(page, { Tutar: '24.000' });
    await tap(page, 'Kaydet');
    await see(page, 'Sofa');
    await tap(page, 'Geri');
    await page.context().setOffline(false);
    await see(page, '1 değişiklik geçersiz kaldı', '₺79.260,00');
  });
});
