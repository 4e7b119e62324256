import { HOUR_MS, MINUTE_MS } from '@kesedar/core/calendar';
import { ruleTable, ruleTableSchema } from '@kesedar/core/regulation';
import { gte, sql } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Api, ServerContext } from '../context';
import type { Poller } from '../outbound';
import { DATA_ONLY, prepare, sendPrepared, type Prepared } from './prepared';
import { tcmbCards } from './sources/tcmb-cards';
import { cardCeilings } from './tables';
import { sharedFor } from './waiting';

export function serveRules(app: Api, { db, now }: ServerContext, poller: Poller) {
  poller.add({
    name: tcmbCards.name,
    everyMs: 12 * HOUR_MS,
    async run(request) {
      await db
        .insert(cardCeilings)
        .values(await tcmbCards.read(request, now()))
        .onConflictDoUpdate({ target: cardCeilings.from, set: { rates: sql`excluded.rates` } });
    },
  });

  async function tableWithCeilings() {
    const table = ruleTable();
    const tiersKnownFrom = table.cardTiers[0]?.from ?? '';
    const read = await db.select().from(cardCeilings).where(gte(cardCeilings.from, tiersKnownFrom));
    const months = uniqBy(
      [...read.map(({ from, rates }) => ({ from, ...rates })), ...table.cardInterest],
      ({ from }) => from
    );
    return prepare(JSON.stringify({ ...table, cardInterest: sortBy(months, ['from']) }));
  }

  const shared = sharedFor<Prepared>(MINUTE_MS, now);
  app.get(
    '/rules',
    {
      ...DATA_ONLY,
      schema: {
        summary: 'The dated table of taxes, card rules and holidays. Each rule is oldest first',
        response: { 200: ruleTableSchema },
      },
    },
    async (request, reply) => {
      sendPrepared(request, reply, await shared('rules', tableWithCeilings));
      return reply;
    }
  );
}
