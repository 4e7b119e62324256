import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { see, tap } from './actions';
import { test } from './fixtures';
import { findMisfits } from './misfits';

// The app is a CommonJS package to Node, so its texts are required rather than imported.
const [en, tr] = ['en', 'tr'].map((language) =>
  createRequire(import.meta.url)(`../../apps/mobile/src/shared/i18n/locales/${language}/index.ts`)
);

export { tr as turkish };

const APPEARANCES = {
  'en-light': { words: en, use: {} },
  'tr-dark': { words: tr, use: { locale: 'tr-TR', colorScheme: 'dark' } },
  'tr-small': {
    words: tr,
    textSize: '%130',
    use: { locale: 'tr-TR', viewport: { width: 320, height: 640 } },
  },
  'tr-large': { words: tr, textSize: '%200', use: { locale: 'tr-TR' } },
};

const SETTLING_MS = 500;

/** Without the server, so that a walk still starts on a device that has fetched nothing. */
async function chooseTextSize(page, words, size) {
  const withoutServer = (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.fallback();
  await page.route('**', withoutServer);
  await page.goto('/settings');
  await tap(page, new RegExp(words.settings.textSize));
  await tap(page, size);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await see(page, size);
  await page.goto('about:blank');
  await page.unroute('**', withoutServer);
}

/**
 * Walks through screens once in each appearance. `shoot(name)` saves screenshots/NAME.APPEARANCE.png and
 * checks the screen with axe and for text that does not fit;
 * `{ tall: true }` lengthens the window to show what scrolls.
 */
export function inEveryAppearance(title, walk) {
  for (const [appearance, { words, textSize, use }] of Object.entries(APPEARANCES)) {
    test.describe(appearance, () => {
      test.use(use);
      test(title, async ({ page, stack, viewport }) => {
        async function shoot(name, { tall = false } = {}) {
          if (tall) await page.setViewportSize({ ...viewport, height: 1500 });
          await expect(page.locator('#root')).not.toBeEmpty();
          await page.waitForTimeout(SETTLING_MS);
          await page.screenshot({ path: `screenshots/${name}.${appearance}.png` });
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const serious = violations.filter(({ impact }) => /serious|critical/.test(impact));
          expect
            .soft(serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 200)}`))
            .toEqual([]);
          expect
            .soft((await page.evaluate(findMisfits)).map((misfit) => `${name}: ${misfit}`))
            .toEqual([]);
          await page.setViewportSize(viewport);
        }
        if (textSize) await chooseTextSize(page, words, textSize);
        await walk({ page, stack, words, shoot });
      });
    });
  }
}
