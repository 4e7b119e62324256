import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './fixtures';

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
    textScale: 1.3,
    use: { locale: 'tr-TR', viewport: { width: 320, height: 640 } },
  },
};

const SETTLING_MS = 500;

/**
 * Walks through screens once in each appearance. `shoot(name)` saves screenshots/NAME.APPEARANCE.png and
 * checks the screen with axe; `{ tall: true }` lengthens the window to show what scrolls.
 */
export function inEveryAppearance(title, walk) {
  for (const [appearance, { words, textScale = 1, use }] of Object.entries(APPEARANCES)) {
    test.describe(appearance, () => {
      test.use(use);
      test(title, async ({ page, stack, viewport }) => {
        async function shoot(name, { tall = false } = {}) {
          await page.evaluate(
            (scale) => document.documentElement.style.setProperty('--text-scale', scale),
            textScale
          );
          if (tall) await page.setViewportSize({ ...viewport, height: 1500 });
          await page.waitForTimeout(SETTLING_MS);
          await page.screenshot({ path: `screenshots/${name}.${appearance}.png` });
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const serious = violations.filter(({ impact }) => /serious|critical/.test(impact));
          expect
            .soft(serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 200)}`))
            .toEqual([]);
          await page.setViewportSize(viewport);
        }
        await walk({ page, stack, words, shoot });
      });
    });
  }
}
