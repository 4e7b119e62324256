// Screens left behind stay in the page, hidden, so every look-up asks for what is visible.
import { writeBackup } from '@kesedar/core/backup';
import { expect } from '@playwright/test';

export const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });

/** The last match is the one on top, when a sheet covers another of the same name. */
export const tap = (page, name, role = 'button') => control(page, name, role).last().click();

/** Picks an entry of the add button's sheet. */
export async function add(page, entry) {
  await tap(page, /^(Add|Ekle)$/);
  await tap(page.getByRole('dialog'), entry);
}

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input:visible'));

/** Types as a person does, one key at a time over what the field held. A date is picked whole. */
export async function fill(page, values) {
  for (const [label, keys] of Object.entries(values)) {
    const input = field(page, label);
    const isDate = (await input.getAttribute('type')) === 'date';
    await input.fill(isDate ? keys : '');
    if (!isDate) await input.pressSequentially(keys);
  }
}

export const text = (page, wanted) =>
  page.getByText(wanted, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));

export async function see(page, ...texts) {
  for (const wanted of texts) await expect(text(page, wanted).first()).toBeVisible();
}

export async function chooseFile(page, buttonName, file) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, buttonName);
  await (await chooser).setFiles(file);
}

/** Puts records on the device by restoring them as a backup, then opens `url`. */
export async function openWith(page, writes, url = '/') {
  await page.goto('/backup');
  const buffer = Buffer.from(writeBackup(writes, {}, Date.now()));
  await chooseFile(page, /^(Restore from|Yedekten)/, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer,
  });
  await tap(page, /^(Restore|Geri yükle)$/);
  await see(page, /^(Backup restored|Yedek geri yüklendi)$/);
  await page.goto(url);
}
