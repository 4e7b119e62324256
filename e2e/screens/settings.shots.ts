import { inEveryLook, openWith, tap } from '../support';

inEveryLook('settings', async ({ page, words, shoot }) => {
  await openWith(page, [], '/settings');
  await shoot('settings');
  await tap(page, new RegExp(`^${words.settings.theme}`));
  await shoot('settings-theme');
});
