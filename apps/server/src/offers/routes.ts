import {
  offerBoardSchema,
  offersQuerySchema,
  rankOffers,
  sellerOfferSchema,
  type OfferBoard,
  type ProductKey,
} from '@kesedar/core/offer';
import { memoize } from 'es-toolkit';
import type { Api, ServerContext } from '../context';
import { DATA_ONLY, prepare, sendPrepared } from '../market/prepared';
import { sharedFor } from '../market/waiting';
import { isSwitchedOn } from '../outbound';
import { loadSourceStates } from '../outbound/health';
import { SELLERS } from './sellers';
import { sourceNameOf } from './sellers/seller';
import { loadOffers } from './store';

/** How soon an instance that does not poll shows what the polling one has stored. */
const RELOAD_EVERY_MS = 2000;

async function loadReplies({ db, now, settings }: ServerContext) {
  const [offers, states] = await Promise.all([loadOffers(db, now()), loadSourceStates(db)]);
  const isDown = (name: string) =>
    isSwitchedOn(settings.SOURCES_OFF, name) && states.get(name)?.failures;
  const unreachable = SELLERS.filter((seller) => isDown(sourceNameOf(seller))).map(
    ({ name, covers }) => ({ sellerName: name, products: [...covers] })
  );
  return {
    board: prepare(JSON.stringify({ offers, unreachable } satisfies OfferBoard)),
    ranking: memoize((productKey: ProductKey) =>
      prepare(
        JSON.stringify(rankOffers(offers, productKey, 'transfer', now()).map((row) => row.offer))
      )
    ),
  };
}

/** Returns what to call when the stored offers have changed. */
export function serveOffers(app: Api, context: ServerContext) {
  const shared = sharedFor<Awaited<ReturnType<typeof loadReplies>>>(RELOAD_EVERY_MS, context.now);
  let changes = 0;
  const currentReplies = () => shared(String(changes), () => loadReplies(context));

  app.get(
    '/offers',
    {
      ...DATA_ONLY,
      schema: {
        summary: "One product's offers, one a seller and cheapest first. Old offers come last",
        querystring: offersQuerySchema,
        response: { 200: sellerOfferSchema.array() },
      },
    },
    async (request, reply) => {
      sendPrepared(request, reply, (await currentReplies()).ranking(request.query.productKey));
      return reply;
    }
  );

  app.get(
    '/offers/board',
    {
      ...DATA_ONLY,
      schema: {
        summary: "Every product's offers, and the sellers that could not be reached",
        response: { 200: offerBoardSchema },
      },
    },
    async (request, reply) => {
      sendPrepared(request, reply, (await currentReplies()).board);
      return reply;
    }
  );

  return () => void (changes += 1);
}
