import type { Quote } from '@kesedar/core/api';
import { OFFER_INTERVAL_MS } from '@kesedar/core/offer';
import type { Api, ServerContext } from '../context';
import { SourceError, type Poller, type Probe } from '../outbound';
import { createOfferHistory } from './history';
import { serveOffers } from './routes';
import { SELLERS } from './sellers';
import { sourceNameOf } from './sellers/seller';
import { loadStandings, savePage } from './store';
import { visitSeller } from './visit';

const WAIT_FOR_FRESH_GOLD_MS = 10_000;

interface Market {
  poller: Poller;
  quoteOf(id: string): Quote | undefined;
}

export function registerOffers(app: Api, context: ServerContext, { poller, quoteOf }: Market) {
  const { db, now } = context;
  const startedAt = now();
  const noteChange = serveOffers(app, context);
  const { record, historyOf } = createOfferHistory(context);

  /** Offers are checked against gold, and the price stored before a restart may be days old. */
  function isGoldPriced() {
    const gold = quoteOf('gram-gold');
    if (!gold) return false;
    return (
      now() - Date.parse(gold.at) < OFFER_INTERVAL_MS || now() - startedAt > WAIT_FOR_FRESH_GOLD_MS
    );
  }

  for (const seller of SELLERS) {
    poller.add({
      name: sourceNameOf(seller),
      everyMs: OFFER_INTERVAL_MS,
      isNeeded: isGoldPriced,
      async run(request) {
        const { problem } = await visitSeller(seller, {
          request,
          now,
          gramPrice: quoteOf('gram-gold')?.bid,
          standings: await loadStandings(db, seller.id),
          onPage: (path, found) =>
            savePage(db, { sellerId: seller.id, path, ...found, at: now() }).then(noteChange),
        });
        await record(seller.id);
        return problem;
      },
    });
  }

  return { historyOf };
}

export const sellerProbes: Probe[] = SELLERS.map((seller) => ({
  name: sourceNameOf(seller),
  async run(request) {
    const { offers, problem } = await visitSeller(seller, { request, now: Date.now });
    const [first] = offers;
    if (!first) throw new SourceError(problem);
    return `${offers.length} offers, such as ${first.productKey} at ${first.price}. ${problem}`.trim();
  },
}));
