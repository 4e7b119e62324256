import { readFileSync } from 'node:fs';
import type { Api } from '@kesedar/server/context';
import { WEB_BUILD_DIR } from '@kesedar/server/paths';

const RIBBON = `<body><style>
  #root { height: calc(100% - 22px) }
  aside { background: #382a08; color: #facd67; font: 12px/22px Pretendard500, sans-serif; text-align: center }
</style><aside>Demo · Fiyatlar temsilîdir · Prices are simulated</aside>`;

/** Marks every page as simulated from outside, so the app itself knows of no demo. */
export function addDemoRibbon(app: Api) {
  const page = readFileSync(`${WEB_BUILD_DIR}/index.html`, 'utf8').replace('<body>', RIBBON);
  app.addHook('onRequest', async (request, reply) => {
    const opensApp =
      request.url.startsWith('/index.html') ||
      (request.routeOptions.url === '/*' && request.headers.accept?.includes('text/html'));
    if (opensApp) await reply.type('text/html').send(page);
  });
}
