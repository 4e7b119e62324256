import Fastify from 'fastify';

/** An OpenAI-compatible model server on loopback that reads nothing and says what it is told to. */
export async function startModelMock() {
  const app = Fastify({ bodyLimit: 64 * 1024 * 1024, forceCloseConnections: true });
  /** `answer` is sent as it is when it is text, and as JSON otherwise. */
  const script = { status: 200, answer: {} as unknown };
  const requests: { authorization?: string; body: unknown }[] = [];

  app.post('/v1/chat/completions', ({ headers, body }, reply) => {
    requests.push({ authorization: headers.authorization, body });
    const content =
      typeof script.answer === 'string' ? script.answer : JSON.stringify(script.answer);
    return reply.status(script.status).send({
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
    });
  });
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url: `${address}/v1`, script, requests, close: () => app.close() };
}
