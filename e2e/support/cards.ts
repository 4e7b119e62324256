import { expect } from '@playwright/test';
import { control, text } from './actions';

export const stopClockAt = (page, time) => page.clock.setFixedTime(new Date(`${time}+03:00`));

export async function seeBalances(page, closed, open, accumulated) {
  await expect(control(page, /^(Closed statement|Kalan ekstre borcu)/)).toContainText(
    new RegExp(`(statement|borcu)₺${closed}`)
  );
  await expect(control(page, /^(Open statement|Dönem içi)/)).toContainText(`₺${open}`);
  await expect(control(page, /^(Accumulated|Gelecek taksitler)/)).toContainText(`₺${accumulated}`);
}

export const seeFact = (page, label, value) =>
  expect(text(page, label).last().locator('..')).toHaveText(label + value);
