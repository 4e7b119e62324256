import { setTimeout as sleep } from 'node:timers/promises';
import Fastify from 'fastify';

interface Script {
  /** Sent as it is when it is text, and as JSON otherwise. */
  answer?: unknown;
  status?: number;
  finishReason?: string;
  promptTokens?: number;
  delayMs?: number;
}

/** An OpenAI-compatible model server on loopback that reads nothing and says what it is told to. */
export async function startModelMock() {
  const app = Fastify({ bodyLimit: 64 * 1024 * 1024, forceCloseConnections: true });
  let script: Script = {};
  const requests: { authorization?: string; body: unknown }[] = [];

  app.post<{ Body: Record<string, unknown> }>(
    '/v1/chat/completions',
    async ({ headers, body }, reply) => {
      requests.push({ authorization: headers.authorization, body });
      // As reasoning models do.
      if ('temperature' in body || 'max_tokens' in body) return reply.status(400).send({});
      const { answer = {}, status = 200, finishReason = 'stop', promptTokens, delayMs } = script;
      await sleep(delayMs, undefined, { ref: false });
      const content = typeof answer === 'string' ? answer : JSON.stringify(answer);
      return reply.status(status).send({
        choices: [
          { index: 0, message: { role: 'assistant', content }, finish_reason: finishReason },
        ],
        usage: promptTokens && { prompt_tokens: promptTokens },
      });
    }
  );
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url: `${address}/v1`,
    willSay: (next: Script) => void (script = next),
    requests,
    close: () => app.close(),
  };
}
