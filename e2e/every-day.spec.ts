import { aSpend, cardWrites } from '../dev/card-records';
import { add, control, expect, field, openWith, see, tap, test, text } from './support';
import { daysAgo } from './support/portfolio';

const twoCards = [
  ...cardWrites({ spends: [aSpend(daysAgo(4), 900, 1, { description: 'Çiçekçi' })] }),
  ...cardWrites({
    card: { id: 'travel', name: 'Travel card' },
    spends: [aSpend(daysAgo(2), 1500, 1, { description: 'Fuel' })],
  }),
];

test('a spend takes three taps from launch, and the next starts on the card used last', async ({
  page,
}) => {
  await openWith(page, twoCards);
  await see(page, 'Total owed', '₺2,400.00');
  let taps = 0;
  await page.exposeFunction('countTap', () => (taps += 1));
  await page.evaluate(() => addEventListener('pointerup', () => window.countTap(), true));

  await add(page, 'Spending');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('250');
  await tap(page, 'Save');
  await see(page, 'Added to Travel card', '₺2,650.00');
  expect(taps).toBe(3);

  const button = await control(page, 'Add').boundingBox();
  const toast = await page.getByRole('alert').boundingBox();
  expect(button.y + button.height).toBeLessThan(toast.y);

  await add(page, 'Spending');
  await field(page, 'Amount').pressSequentially('40');
  await tap(page, 'Everyday card', 'radio');
  await tap(page, 'Çiçekçi', 'radio');
  await tap(page, 'Save');
  await see(page, 'Added to Everyday card', '₺2,690.00');
  await add(page, 'Spending');
  await expect(control(page, 'Everyday card', 'radio')).toBeChecked();
});

test.describe('on a short phone', () => {
  test.use({ locale: 'tr-TR', viewport: { width: 320, height: 568 } });

  test('the welcome is all in sight', async ({ page }) => {
    await page.goto('/');
    for (const name of ['Ekle', /^Belge/, 'Borç ekle', 'Giriş yap'])
      await expect(control(page, name).last()).toBeInViewport({ ratio: 1 });
    const { width, height } = await control(page, 'USD', 'radio').boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  });

  test('the end of a list scrolls clear of the add button', async ({ page }) => {
    await openWith(page, twoCards);
    await text(page, 'Toplam borç').hover();
    await page.mouse.wheel(0, 5000);
    const button = await control(page, 'Ekle').boundingBox();
    await expect(async () => {
      const last = await control(page, /^Peşin mi/).boundingBox();
      expect(last.y + last.height).toBeLessThanOrEqual(button.y);
    }).toPass({ timeout: 5000 });
  });
});
