import { istanbulDay } from '@kesedar/core/calendar';
import { SourceError, type Probe } from '../outbound';
import type { Settings } from '../settings';
import { RANGE_MS } from './history/ranges';
import { isPrice } from './price';
import { review, type OtherSources } from './quotes/review';
import type { QuoteSource } from './quotes/track';
import { ACTION_SOURCES, createQuoteSources, HISTORY_SOURCES } from './sources';
import { frankfurter } from './sources/frankfurter';
import { tcmbArchive } from './sources/tcmb';
import { tcmbCards } from './sources/tcmb-cards';
import { tcmbInflation } from './sources/tcmb-inflation';
import { workingDayBefore } from './time';

const NO_OTHERS: OtherSources = {
  bidOf: () => undefined,
  currentBidOf: () => undefined,
  witnessesOf: () => ({ accepted: [], held: [] }),
};

const quoteProbe = (source: QuoteSource, now: number): Probe => ({
  name: source.name,
  async run(request) {
    const readings = await source.read(request, now, [
      source.perStockOf === 'us' ? 'us:AAPL' : 'stock:THYAO',
    ]);
    const { tracks, problem } = review(source, readings, new Map(), NO_OTHERS, now);
    const priced = [...tracks.values()].filter(({ good }) => good).length;
    const found = priced > 0 ? `${priced} priced` : `${tracks.size} listed`;
    return problem ? `${found}. ${problem}` : found;
  },
});

const countingProbe = (
  name: string,
  noun: string,
  read: (...request: Parameters<Probe['run']>) => Promise<unknown[]>
): Probe => ({
  name,
  async run(request) {
    const { length } = await read(request);
    if (length === 0) throw new SourceError(`No ${noun}`);
    return `${length} ${noun}`;
  },
});

export function marketProbes(settings: Settings, now: number): Probe[] {
  const from = now - RANGE_MS['1M'];
  // Two days, since a half day has no bulletin.
  const recentDays = [1, 2].map((back) => workingDayBefore(istanbulDay(now), back));
  return [
    ...createQuoteSources(settings).map((source) => quoteProbe(source, now)),
    ...HISTORY_SOURCES.map(({ name, probeId: id, read }) =>
      countingProbe(name, 'closes', async (request) =>
        (await read(request, { id, grain: 'daily', from, to: now })).filter(({ price }) =>
          isPrice(price)
        )
      )
    ),
    ...ACTION_SOURCES.map(({ name, read }) =>
      countingProbe(name, 'actions', async (request) => (await read(request, 'stock:FROTO')) ?? [])
    ),
    countingProbe(tcmbArchive.name, 'bulletins', async (request) =>
      (await Promise.all(recentDays.map((day) => tcmbArchive.read(request, day)))).filter(Boolean)
    ),
    countingProbe(frankfurter.name, 'days', (request) =>
      frankfurter.read(request, new Date(from).getUTCFullYear(), now)
    ),
    countingProbe(tcmbInflation.name, 'months', tcmbInflation.read),
    countingProbe(tcmbCards.name, 'months', (request) => tcmbCards.read(request, now)),
  ];
}
