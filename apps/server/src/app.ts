import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { MINUTE_MS } from '@kesedar/core/calendar';
import Fastify, { type LogLevel } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAccounts } from './accounts';
import { withSecret } from './accounts/secret';
import type { Api, ServerContext } from './context';
import { registerDocuments } from './documents';
import { loggableError, replyWithError } from './http/errors';
import { limitRates } from './http/rate-limits';
import { serveWebApp } from './http/web-app';
import { registerPrices } from './prices';

const contentSecurityPolicy = {
  directives: {
    // The web build's SQLite is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    connectSrc: ["'self'", 'blob:', 'data:'],
    imgSrc: ["'self'", 'blob:', 'data:'],
    upgradeInsecureRequests: null,
  },
};

/** The server without its routes, so that hooks can be added before them. */
export function createApi({ settings }: ServerContext, logLevel: LogLevel = 'warn'): Api {
  return Fastify({
    logger: { level: logLevel, serializers: { err: loggableError } },
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: 16 * 1024,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: replyWithError,
  })
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(replyWithError)
    .withTypeProvider<ZodTypeProvider>();
}

export async function registerRoutes(app: Api, context: ServerContext) {
  await app.register(helmet, { contentSecurityPolicy });
  const accounts = await withSecret(context);
  await limitRates(app, accounts);
  await app.register(swagger, {
    openapi: { info: { title: 'Kesedar API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });

  const { listings } = await registerPrices(app, context);
  await registerDocuments(app, context, listings);
  registerAccounts(app, accounts);
  await serveWebApp(app);
}
