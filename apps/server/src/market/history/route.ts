import {
  historyQuerySchema,
  pricePointSchema,
  type HistoryRange,
  type PricePoint,
} from '@kesedar/core/api';
import type { Day } from '@kesedar/core/calendar';
import type { Api } from '../../context';
import { HttpError } from '../../http/errors';
import { DATA_ONLY, prepare, sendPrepared, type Prepared } from '../prepared';
import { sharedFor } from '../waiting';

/** Resolves to undefined for an id that is not its own. */
type HistoryOf = (
  id: string,
  range: HistoryRange,
  until?: Day,
  retry?: boolean
) => Promise<PricePoint[] | undefined>;

const SAME_REPLY_FOR_MS = 5000;

export function serveHistory(app: Api, now: () => number, ...keepers: HistoryOf[]) {
  const shared = sharedFor<Prepared>(SAME_REPLY_FOR_MS, now);

  async function find(...query: Parameters<HistoryOf>) {
    for (const historyOf of keepers) {
      const points = await historyOf(...query);
      if (points) return prepare(JSON.stringify(points));
    }
    throw new HttpError(404, 'not_found', 'There is no such instrument.');
  }

  app.get(
    '/history',
    {
      ...DATA_ONLY,
      schema: {
        summary: 'Asking prices as traded, oldest first. For a product, its cheapest offer',
        querystring: historyQuerySchema,
        response: { 200: pricePointSchema.array() },
      },
    },
    async (request, reply) => {
      const { instrumentId, range, until, retry } = request.query;
      const draw = () => find(instrumentId, range, until, Boolean(retry));
      const body = await (retry ? draw() : shared(request.url, draw));
      sendPrepared(request, reply, body);
      return reply;
    }
  );
}
