import { readFile } from 'node:fs/promises';
import { writeBackup } from '@kesedar/core/backup';
import { istanbulDay } from '@kesedar/core/calendar';
import { put } from '@kesedar/core/record';
import { sampleRecords } from '../dev/sample';
import { chooseFile, expect, openWith, see, tap, test } from './support';
import { signInAs } from './support/account';

const RECORDS = sampleRecords(istanbulDay(Date.now()), false);

async function download(page, row) {
  const saved = page.waitForEvent('download');
  await tap(page, row);
  return readFile(await (await saved).path(), 'utf8');
}

const restore = (page, text) =>
  chooseFile(page, /^Restore from/, { name: 'a.json', mimeType: '', buffer: Buffer.from(text) });

const recordsIn = (file) =>
  new Set(JSON.parse(file).records.map(({ entity, id, data }) => ({ entity, id, data })));
const recordsOn = async (page) => recordsIn(await download(page, /^Save a backup/));

test('a backup holds every record and no token, and brings them all back', async ({
  page,
  stack,
}) => {
  await openWith(page, RECORDS, '/settings');
  await signInAs(page, stack, 'backup@kesedar.test');
  await page.goto('/backup');
  const backup = await download(page, /^Save a backup/);
  expect(backup).not.toMatch(/token|backup@/i);
  expect(JSON.parse(backup).records.length).toBeGreaterThanOrEqual(RECORDS.length);

  await restore(page, writeBackup([], {}, Date.now()));
  await tap(page, 'Remove newer records', 'switch');
  await tap(page, 'Restore');
  await see(page, 'Nothing recorded yet');

  await restore(page, backup);
  await see(page, 'Holdings', '17');
  await tap(page, 'Undo later changes', 'switch');
  await see(page, /reaches every device/);
  await tap(page, 'Restore');
  await see(page, 'Opens in Excel');
  expect(await recordsOn(page)).toEqual(recordsIn(backup));
});

test('a damaged or newer backup changes nothing', async ({ page }) => {
  await openWith(page, RECORDS, '/backup');
  const backup = await download(page, /^Save a backup/);
  await restore(page, backup.slice(0, -50));
  await see(page, 'This backup is damaged. Nothing was changed.');
  await restore(page, backup.replace('"version":2', '"version":3'));
  await see(page, /^This backup is from a newer Kesedar/);
  expect(await recordsOn(page)).toEqual(recordsIn(backup));
});

test('closing the app during a restore leaves all of it or none', async ({ page }) => {
  await openWith(page, RECORDS, '/backup');
  const many = Array.from({ length: 20_000 }, (_, id) =>
    put('OverdraftDraw', { id: `${id}`, overdraftId: 'gone', amount: 1, date: '2026-01-01' })
  );
  await restore(page, writeBackup(many, {}, Date.now()));
  await tap(page, 'Restore');
  await page.reload();
  expect([0, many.length]).toContain((await recordsOn(page)).size - RECORDS.length);
});

test('CSV files open in Turkish Excel, with formulas neutralised', async ({ page }) => {
  const cardId = RECORDS.find(({ entity }) => entity === 'Card').id;
  const refund = put('CardSpend', {
    id: 'refund',
    cardId,
    date: '2026-12-01',
    description: '=1+1',
    amount: -1234_50,
    instalments: 1,
  });
  await openWith(page, [...RECORDS, refund], '/backup');

  expect(await download(page, /^Card spending/)).toContain(
    `01.12.2026;Günlük kart;"'=1+1";Refund;-1234,50;1`
  );
  expect(await download(page, /^Loan schedules/)).toMatch(
    /Personal loan;1;[\d.]+;10593,48;6693,48;3000,00;450,00;450,00;93306,52;Paid/
  );
  expect(await download(page, /^Transactions/)).toMatch(
    /^\uFEFFDate;Holding;.*\r\n[\d.]+;Quarter coin;Buy;8;[\d,]+;;[\d,]+;TRY;/
  );
});

test('a second tab waits for the first, and then has the records', async ({ page, context }) => {
  await openWith(page, RECORDS, '/debts');
  await see(page, 'Günlük kart');
  const second = await context.newPage();
  await second.goto('/debts');
  await see(second, 'Open in another tab');
  await page.close();
  await see(second, 'Günlük kart');
});
