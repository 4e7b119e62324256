import { startGateway } from './gateway';
import { startMailInbox } from './mail';
import { startStandIn } from './stand-in';

/** The real server with everything outside it simulated on loopback. */
export async function startStack({ port = 0 } = {}) {
  const gateway = await startGateway();
  const inbox = await startMailInbox();
  const server = await startStandIn({
    environment: {
      PORT: String(port),
      SOURCE_GATEWAY: gateway.url,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Kesedar <no-reply@kesedar.test>',
      // Every browser here shares one address.
      REQUESTS_PER_MINUTE: '100000',
    },
  });
  return {
    ...server,
    inbox,
    async close() {
      await server.close();
      await Promise.all([gateway.close(), inbox.close()]);
    },
  };
}
