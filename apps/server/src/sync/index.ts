import { errorReplySchema } from '@kesedar/core/api';
import { SYNC_LIMITS, syncReplySchema, syncRequestSchema } from '@kesedar/core/sync';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { AccountContext } from '../accounts/secret';
import { bearerOf } from '../accounts/sessions';
import type { Api } from '../context';
import { pull } from './pull';
import { push } from './push';

/** A character takes up to three bytes; the fourth part is room for the envelope. */
const BODY_LIMIT = 4 * SYNC_LIMITS.pageSize;

/** Stored changes were checked on their way in, and go out as the text that they are. */
const sendText = (reply: FastifyReply, json: string) => reply.type('application/json').send(json);

export function registerSync(app: Api, context: AccountContext) {
  app.post(
    '/sync',
    {
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: 'Send changes and get those after the cursor, for the account of the bearer token',
        body: z.compile(syncRequestSchema),
        response: { 200: syncReplySchema, default: errorReplySchema },
      },
      // Before the body is read, so that a stranger cannot make the server parse megabytes.
      preParsing: async (request) => void (await bearerOf(context, request)),
    },
    async (request, reply) => {
      const bearer = await bearerOf(context, request);
      const pushed = await push(context, bearer, request.body, context.now() - reply.elapsedTime);
      const { changes, ...pulled } = await pull(context.db, request.body.cursor, pushed);
      const rest = JSON.stringify({ ...pulled, serverTime: new Date(context.now()).toISOString() });
      return sendText(reply, `{"changes":[${changes.join()}],${rest.slice(1)}`);
    }
  );
}
