import { startGateway } from './gateway';
import { startMailInbox } from './mail';
import { openScratchDatabase } from './scratch-database';
import { simulatedSellers } from './sellers';
import { pricesReady, simulatedSources, storePreviousCloses } from './sources';
import { startStandIn, type StandInOptions } from './stand-in';

interface StackOptions extends Pick<StandInOptions, 'addHooks'> {
  port?: number;
  /** Prices drift, rather than stand at the figures that tests expect. */
  moving?: boolean;
}

/** The real server with everything outside it simulated on loopback. */
export async function startStack({ port = 0, moving = false, addHooks }: StackOptions = {}) {
  const gateway = await startGateway(simulatedSources({ moving }), simulatedSellers({ moving }));
  const inbox = await startMailInbox();
  const database = await openScratchDatabase();
  await storePreviousCloses(database.db, moving);
  const server = await startStandIn({
    db: database.db,
    addHooks,
    environment: {
      PORT: String(port),
      SOURCE_GATEWAY: gateway.url,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Kesedar <no-reply@kesedar.test>',
      // Every browser here shares one address.
      REQUESTS_PER_MINUTE: '100000',
    },
  });
  await pricesReady(server.url);
  return {
    ...server,
    db: database.db,
    inbox,
    async close() {
      await server.close();
      await Promise.all([gateway.close(), inbox.close(), database.close()]);
    },
  };
}
