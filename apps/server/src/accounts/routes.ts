import { normalizeIP } from '@fastify/rate-limit';
import { errorReplySchema } from '@kesedar/core/api';
import { loginRequestSchema, refreshRequestSchema, tokensSchema } from '@kesedar/core/sync';
import type { Language } from '@kesedar/core/text';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../context';
import { HttpError } from '../http/errors';
import { codeMail } from './code-mail';
import { issueCode, redeemCode } from './codes';
import { countAgainst } from './limits';
import type { Mailer } from './mailer';
import type { AccountContext } from './secret';
import {
  authenticate,
  closeSession,
  openSession,
  readRefreshToken,
  rotateSession,
  unauthorised,
} from './sessions';
import { users } from './tables';

export function registerAccountRoutes(app: Api, context: AccountContext, mailer?: Mailer) {
  /** Never reads the users table, so neither the reply nor its timing tells who has an account. */
  async function mailCode(email: string, client: string, language: Language) {
    if (!mailer) {
      throw new HttpError(503, 'sign_in_not_set_up', 'Sign-in is not set up on this server.');
    }
    await countAgainst(context, 'clientCodes', client);
    await countAgainst(context, 'addressHourly', email);
    await countAgainst(context, 'addressDaily', email);
    const mail = codeMail(await issueCode(context, email), language);
    await mailer.send(email, mail).catch((err: unknown) => {
      app.log.warn({ err }, 'The mail server did not take a sign-in code');
      throw new HttpError(503, 'mail_failed', 'The code could not be sent. Try again shortly.');
    });
  }

  app.post(
    '/auth/login',
    {
      schema: {
        summary: 'Mail a code to an address, or trade the code for tokens',
        body: loginRequestSchema,
        response: { 200: tokensSchema, 202: z.object({}), default: errorReplySchema },
      },
    },
    async ({ body: { email, code, language }, headers, ip }, reply) => {
      const client = normalizeIP(ip);
      if (!code) {
        const accepted = headers['accept-language']?.startsWith('en') ? 'en' : 'tr';
        await mailCode(email, client, language ?? accepted);
        return reply.status(202).send({});
      }
      await countAgainst(context, 'clientTries', client);
      if (await redeemCode(context, email, code)) return openSession(context, email);
      throw unauthorised('The code is wrong or has expired.');
    }
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Trade a refresh token for a new pair',
        body: refreshRequestSchema,
        response: { 200: tokensSchema, default: errorReplySchema },
      },
    },
    ({ body }) => rotateSession(context, body.refreshToken)
  );

  app.post(
    '/auth/logout',
    {
      schema: {
        summary: 'End the session of the refresh token, or else of the bearer token',
        body: refreshRequestSchema.partial().nullish(),
      },
    },
    async (request, reply) => {
      const token = request.body?.refreshToken;
      const { key } = token
        ? readRefreshToken(context, token)
        : await authenticate(context, request);
      await closeSession(context, key);
      return reply.status(204).send();
    }
  );

  app.delete(
    '/account',
    {
      schema: { summary: 'Delete the account of the bearer token, with its records and sessions' },
    },
    async (request, reply) => {
      const { userId } = await authenticate(context, request);
      await context.db.delete(users).where(eq(users.id, userId));
      return reply.status(204).send();
    }
  );
}
