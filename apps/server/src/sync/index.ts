import { errorReplySchema } from '@kesedar/core/api';
import { SYNC_LIMITS, syncReplySchema, syncRequestSchema } from '@kesedar/core/sync';
import type { AccountContext } from '../accounts/secret';
import { authenticate } from '../accounts/sessions';
import type { Api } from '../context';
import { pull } from './pull';
import { push } from './push';

/** A character takes up to three bytes; the fourth part is room for the envelope. */
const BODY_LIMIT = 4 * SYNC_LIMITS.pageSize;

export function registerSync(app: Api, context: AccountContext) {
  app.decorateRequest('userId', '');
  app.post(
    '/sync',
    {
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: 'Send changes and get those after the cursor, for the account of the bearer token',
        body: syncRequestSchema,
        response: { 200: syncReplySchema, default: errorReplySchema },
      },
      // Before the body is read, so that a stranger cannot make the server parse megabytes.
      preParsing: async (request) =>
        request.setDecorator('userId', (await authenticate(context, request)).userId),
    },
    async (request, reply) => {
      const userId = request.getDecorator<string>('userId');
      const pushed = await push(context, userId, request.body, context.now() - reply.elapsedTime);
      const pulled = await pull(context.db, request.body.cursor, pushed);
      return { ...pulled, serverTime: new Date(context.now()).toISOString() };
    }
  );
}
