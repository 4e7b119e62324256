import { writeBackup } from '@kesedar/core/backup';
import { istanbulDay } from '@kesedar/core/calendar';
import { sampleRecords } from '../../dev/sample';
import { chooseFile, inEveryAppearance, see, tap } from '../support';

inEveryAppearance('settings', async ({ page, words: { settings, backup }, shoot }) => {
  await page.goto('/settings');
  await see(page, settings.display);
  await shoot('settings', { tall: true });
  await tap(page, new RegExp(`^${settings.theme}`));
  await shoot('settings-theme');

  await page.goto('/about');
  await see(page, settings.about.adviceTitle);
  await shoot('about', { tall: true });

  await page.goto('/backup');
  const buffer = Buffer.from(
    writeBackup(sampleRecords(istanbulDay(Date.now()), false), {}, Date.now())
  );
  await chooseFile(page, new RegExp(`^${backup.restore}`), {
    name: 'a.json',
    mimeType: '',
    buffer,
  });
  await shoot('backup-preview');
  await tap(page, backup.preview.confirm);
  await see(page, backup.restored);
  await shoot('backup');
});
