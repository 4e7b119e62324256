import Fastify, { type FastifyReply } from 'fastify';

interface HostRequest {
  /** The address the server would have asked without a gateway. */
  url: URL;
  body: unknown;
  headers: Record<string, unknown>;
}

/** Returns the body, as text or as a value to send as JSON, or `undefined` for "not mine". */
export type SimulatedHost = (request: HostRequest, reply: FastifyReply) => unknown;
export type SimulatedHosts = Record<string, SimulatedHost>;

/** A loopback SOURCE_GATEWAY. Of several handlers for one host, the first to answer wins. */
export async function startGateway(...groups: SimulatedHosts[]) {
  const app = Fastify({ forceCloseConnections: true });
  app.all('/*', async ({ url: path, body, headers }, reply) => {
    const url = new URL(`https:/${path}`);
    for (const hosts of groups) {
      const answer = await hosts[url.host]?.({ url, body, headers }, reply);
      if (answer !== undefined || reply.sent) return answer;
    }
    return reply.status(404).send('Not found');
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => app.close() };
}
