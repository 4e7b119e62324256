// The real price routes over simulated sources, on a clock that the test moves.
import { MINUTE_MS } from '@kesedar/core/calendar';
import { afterAll, beforeAll, beforeEach, onTestFinished, vi } from 'vitest';
import { startGateway } from '../../../../../dev/gateway';
import { openScratchDatabase } from '../../../../../dev/scratch-database';
import { hostsOver } from '../../../../../dev/sources/hosts';
import { simulatedMarket } from '../../../../../dev/sources/model';
import { createApi } from '../../app';
import { sellerProbes } from '../../offers';
import { isNamedIn } from '../../outbound';
import { leases, sourceStates } from '../../outbound/tables';
import { servePrices } from '../../prices';
import { readSettings } from '../../settings';
import { marketProbes } from '../probes';
import * as tables from '../tables';
import { istanbulTime } from '../time';
import { ifInTime } from '../waiting';

// When a user has waited long enough is the test's to decide, not the machine's speed.
vi.mock('../waiting', async (real) => ({ ...(await real()), ifInTime: vi.fn((work) => work) }));
export const losePatienceOnce = () => ifInTime.mockResolvedValueOnce(undefined);

export const HOSTS = {
  truncgil: 'finans.truncgil.com',
  altinkaynak: 'static.altinkaynak.com',
  canlidoviz: 'canlidoviz.com',
  charts: 'a.canlidoviz.com',
  dovizcom: 'altin.doviz.com',
  yahoo: 'query1.finance.yahoo.com',
  isyatirim: 'www.isyatirim.com.tr',
  tefas: 'www.tefas.gov.tr',
  fonturkey: 'fonturkey.com.tr',
  nasdaq: 'www.nasdaqtrader.com',
  tcmb: 'www.tcmb.gov.tr',
  frankfurter: 'api.frankfurter.dev',
};

const NAMES = [...marketProbes(readSettings({}), Date.now()), ...sellerProbes].map((p) => p.name);
const THURSDAY = '2027-01-07 11:01';

let database;
beforeAll(async () => (database = await openScratchDatabase()));
afterAll(() => database.close());
beforeEach(async () => {
  for (const table of [leases, sourceStates, ...Object.values(tables)]) {
    await database.db.delete(table);
  }
});

export const times = (factor) => (quote) => ({
  ...quote,
  bid: quote.bid * factor,
  ask: quote.ask * factor,
});

export const failing = (status) => (_real, _asked, reply) => reply.status(status).send('');

async function startInstance(gatewayUrl, now, sourcesOn, sourcesOff = []) {
  const settings = readSettings({
    SOURCE_GATEWAY: gatewayUrl,
    SOURCES_OFF: [...NAMES.filter((name) => !isNamedIn(sourcesOn, name)), ...sourcesOff].join(),
  });
  const context = { settings, db: database.db, now };
  const app = createApi(context);
  const prices = await servePrices(app, context);
  onTestFinished(prices.abort);
  const get = async (url) => (await app.inject(url)).json();
  return {
    ...prices,
    app,
    get,
    quote: async (id) => (await get(`/quotes?ids=${id}`)).find((q) => q.instrumentId === id),
    history: (id, range) => get(`/history?instrumentId=${id}&range=${range}`),
    async closes(ids, from) {
      const series = ids.map((instrumentId) => ({ instrumentId, from }));
      return (await app.inject({ method: 'POST', url: '/closes', body: { series } })).json();
    },
    health: async (name) => (await get('/health')).sources.find((source) => source.name === name),
  };
}

export async function startPolled(...how) {
  const rig = await startRig(...how);
  await rig.tick();
  return rig;
}

/** Only the named sources are on. Nothing is polled until the first `tick`. */
export async function startRig(sourcesOn, startsAt = THURSDAY, exceptFeeds = []) {
  let clock = istanbulTime(startsAt);
  const now = () => clock;
  const truth = simulatedMarket(true, now);
  const honest = hostsOver(truth);
  const faults = {};
  const requests = [];
  const log = Object.keys(honest).map((host) => [host, (asked) => void requests.push(asked)]);
  const gateway = await startGateway(Object.fromEntries(log), faults, honest);
  onTestFinished(gateway.close);
  const instance = await startInstance(gateway.url, now, sourcesOn, exceptFeeds);

  return {
    ...instance,
    db: database.db,
    now,
    truth,
    anotherInstance: (on = sourcesOn) => startInstance(gateway.url, now, on),
    requestsTo: (host) => requests.filter(({ url }) => url.host === host),
    /** The host answers with what `change(honestText, request, reply)` gives. */
    rewrite(host, change) {
      faults[host] = (asked, reply) => {
        const body = honest[host](asked, reply);
        return change(typeof body === 'object' ? JSON.stringify(body) : body, asked, reply);
      };
    },
    /** The host keeps its format, and quotes what `change(honestQuote, id)` gives. */
    misquote(host, change) {
      const quote = (id, at) => change(truth.quote(id, at), id);
      faults[host] = hostsOver({ ...truth, quote })[host];
    },
    /** The host repeats this moment's reply. */
    freeze(host) {
      const frozenAt = clock;
      faults[host] = hostsOver(simulatedMarket(true, () => frozenAt))[host];
    },
    mend: (host) => delete faults[host],
    moveTo: (time) => (clock = istanbulTime(time)),
    skip: (minutes) => (clock += minutes * MINUTE_MS),
    /** Lets that many minutes go by, then polls what is due. */
    after(minutes) {
      clock += minutes * MINUTE_MS;
      return instance.tick();
    },
  };
}
