import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { Api } from '../context';
import { NAMED_BY_CONTENT, WEB_BUILD_DIR } from '../paths';
import { HttpError } from './errors';

/** Serves the web build where there is one. A page address that is no route opens the app. */
export async function serveWebApp(app: Api) {
  const built = existsSync(WEB_BUILD_DIR);
  if (built) {
    await app.register(fastifyStatic, {
      root: WEB_BUILD_DIR,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        reply.header(
          'cache-control',
          NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache'
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (built && wantsPage) return reply.sendFile('index.html');
    throw new HttpError(404, 'not_found', 'There is no such route.');
  });
}
