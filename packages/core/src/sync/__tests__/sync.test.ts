import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { supersedes } from '../merge';
import { SYNC_LIMITS } from '../wire';
import { createDevice, payment } from './device';

describe('last write wins', () => {
  test('by the instant, however it is spelled', () => {
    const later = payment('a', 1, '2027-01-05T10:00:00.5Z');
    expect(supersedes(later, payment('a', 2, '2027-01-05T10:00:00Z'))).toBe(true);
  });

  test('and in a tie an edit beats a delete', () => {
    expect(supersedes(payment('a'), { ...payment('a'), deleted: true, data: {} })).toBe(true);
  });

  test('whatever order the versions arrive in', () => {
    const version = fc
      .tuple(fc.nat(2), fc.nat(2), fc.boolean())
      .map(([amount, second, deleted]) => ({
        ...payment('a', amount, `2027-01-05T10:00:0${second}.000Z`),
        deleted,
      }));
    const keepWinner = (held, next) => (supersedes(next, held) ? next : held);
    fc.assert(
      fc.property(fc.array(version, { minLength: 1 }), (versions) => {
        expect(versions.reduce(keepWinner)).toEqual(versions.reduceRight(keepWinner));
      })
    );
  });
});

describe('a sync round', () => {
  /** Runs a round against scripted replies, and gives the changes of each request. */
  async function pagesSent(device, ...replies) {
    const pages = [];
    await device.sync(async ({ changes }) => {
      const scripted = replies[pages.push(changes) - 1]?.();
      return { cursor: 'next', changes: [], more: false, refused: [], reset: false, ...scripted };
    });
    return pages;
  }

  test('sends the queue in pages of 500', async () => {
    const device = createDevice();
    for (const n of range(1001)) device.pay(`p${n}`, 1);
    expect((await pagesSent(device)).map((page) => page.length)).toEqual([500, 500, 1]);
    expect(device.queue.size).toBe(0);
  });

  test('keeps and sends an edit made while the request was in flight', async () => {
    const device = createDevice();
    const first = device.pay('a', 1);
    const pages = await pagesSent(device, () => device.pay('a', 2) && { changes: [first] });
    expect(pages.flat().map(({ data }) => data.amount)).toEqual([1, 2]);
    expect(device.amounts()).toEqual({ a: 2 });
  });

  test('keeps refused records in the queue and sends the rest', async () => {
    const device = createDevice();
    device.pay('refused', 1);
    device.keep({ ...payment('huge'), data: { padding: 'x'.repeat(SYNC_LIMITS.recordSize) } });
    device.pay('fine', 1);
    const refuseFirst = () => ({ refused: [{ index: 0, code: 'quota_exceeded' }] });
    const pages = await pagesSent(device, refuseFirst);
    expect(pages.flat().map(({ id }) => id)).toEqual(['refused', 'fine']);
    expect(Object.fromEntries(device.queue)).toEqual({
      'Payment/refused': 'quota_exceeded',
      'Payment/huge': 'record_too_large',
    });
  });

  test('keeps records that this release cannot read', async () => {
    const device = createDevice();
    const changes = [{ ...payment('a'), entity: 'Yacht' }, payment('b', 'many'), payment('c', 3)];
    await pagesSent(device, () => ({ changes }));
    expect([...device.records.values()]).toEqual(changes);
  });

  test("takes a hotspot's login page for a failure, not for an acknowledgement", async () => {
    const device = createDevice();
    device.pay('a', 1);
    await expect(device.sync(async () => '<html>')).rejects.toThrow();
    expect(device.queue.size).toBe(1);
  });
});
