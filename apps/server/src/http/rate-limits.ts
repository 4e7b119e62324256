import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@kesedar/core/calendar';
import type { FastifyRequest } from 'fastify';
import type { AccountContext } from '../accounts/secret';
import { readAccessToken } from '../accounts/sessions';
import type { Api } from '../context';

/** Ready-made replies that every open app asks for. A carrier puts thousands behind one address. */
const CHEAP_ROUTES = new Set(['/quotes', '/*']);
const CHEAP_SHARE = 20;
const ACCOUNT_ROUTES = new Set(['/sync', '/account', '/documents']);
const COUNTERS_KEPT = 100_000;

const routeOf = (request: FastifyRequest) => request.routeOptions.url ?? '';

/** Each route counts on its own: by account where the request proves one, else by address. */
export async function limitRates(app: Api, context: AccountContext) {
  const { REQUESTS_PER_MINUTE } = context.settings;
  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    cache: COUNTERS_KEPT,
    max: (request) => REQUESTS_PER_MINUTE * (CHEAP_ROUTES.has(routeOf(request)) ? CHEAP_SHARE : 1),
    async keyGenerator(request) {
      const route = routeOf(request);
      const token = ACCOUNT_ROUTES.has(route) ? await readAccessToken(context, request) : undefined;
      return `${route} ${token?.sub ?? normalizeIP(request.ip)}`;
    },
  });
}
