import { HOUR_MS } from '@kesedar/core/calendar';
import { lte } from 'drizzle-orm';
import type { Api, ServerContext } from '../context';
import { registerSync } from '../sync';
import { smtpMailer } from './mailer';
import { registerAccountRoutes } from './routes';
import type { AccountContext } from './secret';
import { sessions, signInCodes, signInCounters } from './tables';

async function sweepExpired({ db, now }: ServerContext) {
  for (const table of [sessions, signInCodes, signInCounters]) {
    await db.delete(table).where(lte(table.expiresAt, new Date(now())));
  }
}

export function registerAccounts(app: Api, context: AccountContext) {
  registerAccountRoutes(app, context, smtpMailer(context.settings));
  registerSync(app, context);

  const sweeping = setInterval(() => {
    sweepExpired(context).catch((err: unknown) => app.log.warn({ err }, 'Sweep failed'));
  }, HOUR_MS);
  app.addHook('onClose', async () => clearInterval(sweeping));
}
