import { afterAll, beforeAll } from 'vitest';
import { signIn, startMailInbox } from '../../../../../dev/mail';
import { startStandIn } from '../../../../../dev/stand-in';

export const mailSettings = ({ smtpUrl }) => ({
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Kesedar <kesedar@example.test>',
  REQUESTS_PER_MINUTE: '1000000',
});

/** A server with a real mail inbox and a clock that the tests move, for a whole test file. */
export function setUpAccountServer() {
  let people = 0;
  const others = [];
  const world = {
    time: Date.parse('2027-01-07T09:00:00Z'),
    newEmail: () => `person${(people += 1)}@example.test`,
    signIn: (email = world.newEmail()) => signIn(world.server.url, world.inbox, email),
    async startInstance(environment = mailSettings(world.inbox)) {
      const db = world.server?.context.db;
      const instance = await startStandIn({ environment, db, now: () => world.time });
      others.unshift(instance);
      return instance;
    },
    async call(url, payload, { tokens, on = world.server, headers, ...options } = {}) {
      const reply = await on.app.inject({
        method: 'POST',
        url,
        payload,
        headers: { ...(tokens && { authorization: `Bearer ${tokens.accessToken}` }), ...headers },
        ...options,
      });
      return { status: reply.statusCode, ...(reply.body && reply.json()) };
    },
    sync: (tokens, changes = [], cursor = null, on = undefined) =>
      world.call('/sync', { cursor, changes }, { tokens, on }),
  };
  beforeAll(async () => {
    world.inbox = await startMailInbox();
    world.server = await world.startInstance();
  });
  afterAll(async () => {
    for (const closable of [...others, world.inbox]) await closable.close();
  });
  return world;
}
