import { inspect } from 'node:util';
import { createApi, registerRoutes } from './app';
import { openDatabase } from './db/open';
import { readSettings } from './settings';

async function serve() {
  const settings = readSettings(process.env);
  console.log('Opening the database…');
  const { db, close } = await openDatabase(settings);
  const context = { settings, db, now: Date.now };
  const app = createApi(context).addHook('onClose', close);
  try {
    await registerRoutes(app, context);
    const address = await app.listen({ host: settings.HOST, port: settings.PORT });
    console.log(`Kesedar is running at ${address}`);
  } catch (error) {
    await app.close();
    throw error;
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
}

function describe(error: unknown): string {
  if (!(error instanceof Error)) return inspect(error);
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause];
  return [error.message, ...causes.filter(Boolean).map(describe)].filter(Boolean).join('\nCause: ');
}

serve().catch((error: unknown) => {
  console.error(describe(error));
  process.exit(1);
});
