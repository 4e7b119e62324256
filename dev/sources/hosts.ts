import { mapValues } from 'es-toolkit';
import type { SimulatedHost, SimulatedHosts } from '../gateway';
import { bankHosts } from './bank-hosts';
import { centralBankHosts } from './central-bank-hosts';
import { fundHosts } from './fund-hosts';
import { metalHosts } from './metal-hosts';
import { simulatedMarket, type SimulatedMarket } from './model';
import { stockHosts } from './stock-hosts';

/** A host that states a large allowance spares the server its pauses between requests. */
export const unhurried =
  (answer: SimulatedHost): SimulatedHost =>
  (request, reply) =>
    answer(request, reply.header('ratelimit-remaining', 1000));

export const hostsOver = (market: SimulatedMarket): SimulatedHosts =>
  mapValues(
    {
      ...metalHosts(market),
      ...bankHosts(market),
      ...centralBankHosts(market),
      ...stockHosts(market),
      ...fundHosts(market),
    },
    unhurried
  );

/** Every price source, in its real wire format, over one made-up market. */
export const simulatedSources = ({ moving, now = Date.now }: { moving: boolean; now?(): number }) =>
  hostsOver(simulatedMarket(moving, now));
