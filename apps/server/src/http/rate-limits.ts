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

const addressOf = (request: FastifyRequest) => normalizeIP(request.ip);

const keyOf = (route: string, request: FastifyRequest, userId?: string) =>
  `${route} ${userId ?? addressOf(request)}`;

/** Each route counts on its own: by account where the request proves one, else by address. */
export async function limitRates(app: Api, context: AccountContext) {
  const { REQUESTS_PER_MINUTE } = context.settings;
  const cheap = {
    max: REQUESTS_PER_MINUTE * CHEAP_SHARE,
    cache: COUNTERS_KEPT,
    keyGenerator: addressOf,
  };
  app.addHook('onRoute', (route) => {
    if (CHEAP_ROUTES.has(route.url)) route.config = { ...route.config, rateLimit: cheap };
  });
  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    cache: COUNTERS_KEPT,
    max: REQUESTS_PER_MINUTE,
    keyGenerator(request) {
      const route = request.routeOptions.url ?? '';
      return ACCOUNT_ROUTES.has(route)
        ? readAccessToken(context, request).then((token) => keyOf(route, request, token?.sub))
        : keyOf(route, request);
    },
  });
}
