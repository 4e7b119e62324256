import { test as base, expect } from '@playwright/test';
import { startStack } from '../../dev/stack';

/** Some tests make requests fail, and most do without the app's offline copy. */
const CAUSED_BY_TEST = /^(Failed to load resource|Service Worker registration blocked)/;

export const test = base.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixtures from this pattern.
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ stack }, provide) => provide(stack.url),

  // Every test also proves that the console stays clean and that no other host is called.
  context: async ({ context, stack }, provide) => {
    const faults = [];
    context.on('weberror', (thrown) => faults.push(thrown.error().stack));
    context.on('console', (line) => {
      if (/error|warning/.test(line.type()) && !CAUSED_BY_TEST.test(line.text()))
        faults.push(line.text());
    });
    context.on('request', (request) => {
      if (/^http/.test(request.url()) && !request.url().startsWith(stack.url))
        faults.push(request.url());
    });
    await provide(context);
    Object.assign(stack.switches, { delayMs: 0, offline: false, unauthorised: false });
    expect(faults).toEqual([]);
  },
});
