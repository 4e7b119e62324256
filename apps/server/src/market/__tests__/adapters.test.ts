// Every reply here is constructed.
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startGateway } from '../../../../../dev/gateway';
import { simulatedPrice, simulatedSources } from '../../../../../dev/sources';
import { createClient, sourceFault } from '../../outbound';
import { readSettings } from '../../settings';
import { marketProbes } from '../probes';
import { soundReadings } from '../quotes/guards';
import { createQuoteSources } from '../sources';
import { istanbulTime } from '../time';

const NOW = istanbulTime('2027-01-07 15:30');
const settings = readSettings({});

let gateway, request;
beforeAll(async () => {
  gateway = await startGateway(simulatedSources({ moving: true, now: () => NOW }));
  request = createClient({ gateway: gateway.url });
});
afterAll(() => gateway.close());

const withPrices = createQuoteSources(settings).filter(
  ({ expects, perStockOf }) => expects ?? perStockOf
);

test.each(withPrices)('$name reads the prices that its host sent', async (source) => {
  const stocks = [source.perStockOf === 'us' ? 'us:BRK.B' : 'stock:ALTIN.S1'];
  const readings = soundReadings(source, await source.read(request, NOW, stocks));
  expect(readings.map(({ id }) => id)).toEqual(expect.arrayContaining(source.expects ?? stocks));
  for (const { id, ask } of readings) {
    const sent = source.name.startsWith('truncgil') ? id.replace('-old', '') : id;
    expect(ask / simulatedPrice(sent, NOW, true)).toBeCloseTo(1, source.isFixing ? 2 : 9);
  }
});

describe('a damaged reply is read or refused, and crashes nothing', () => {
  const scrap = fc.constantFrom(
    '',
    '"',
    '<',
    '}',
    '-',
    ',',
    '.',
    'null',
    '99999999999',
    'e99',
    '\0'
  );
  const damage = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(12), scrap), {
    minLength: 1,
    maxLength: 3,
  });
  const damaged = (whole, cuts) =>
    cuts.reduce((text, [place, length, insert]) => {
      const at = place % text.length;
      return text.slice(0, at) + insert + text.slice(at + length);
    }, whole);

  test.each(marketProbes(settings, NOW).map(({ name }) => name))('%s', async (name) => {
    const replies = {};
    await fc.assert(
      fc.asyncProperty(damage, async (cuts) => {
        const { run } = marketProbes(settings, NOW).find((probe) => probe.name === name);
        const outcome = await run(async (url, options) =>
          damaged((replies[url] ??= await request(url, options)), cuts)
        ).catch((error) => sourceFault(error) ?? error);
        expect(outcome).toEqual(expect.any(String));
      }),
      { numRuns: 30 }
    );
  });
});
