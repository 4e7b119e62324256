import {
  alertsMet,
  alertsToRing,
  watchedBy,
  type AlertMarket,
  type PriceAlert,
  type Reading,
} from '@kesedar/core/alert';
import { isStock } from '@kesedar/core/market';
import { loadDevice, transact } from '~/shared/db';
import type { Format } from '~/shared/format';
import { i18n } from '~/shared/i18n';
import type { Message } from '~/shared/notifications';
import { dotted } from '~/shared/ui';
import { latestStockActions } from '../api/stockActions';
import { alertWords } from './words';

function messageOf(
  alert: PriceAlert,
  { price, percent, seller }: Reading,
  format: Format
): Message {
  const { id, kind, subject, method } = alert;
  const t = i18n.getFixedT(format.language, 'alerts');
  const words = alertWords(subject, format);
  const move = percent && format.percent(percent, { decimals: 2, signed: true });
  return {
    id,
    title: t(`ring.${kind}`, { name: words.name, level: words.level(alert) }),
    body: dotted(words.basis(alert), words.price(price), seller, move && t('today', { move })),
    path:
      kind === 'offer'
        ? `/compare?product=${subject}&method=${method}`
        : `/instrument/${encodeURIComponent(subject)}`,
  };
}

/** Marks the alerts that have come true as rung, and gives what to say. No two callers get the same one. */
export const takeRings = (market: AlertMarket, format: Format) =>
  transact(async (device) => {
    const rings = alertsToRing(device.book.PriceAlert, market);
    await device.write(rings.map(({ write }) => write));
    return rings.map(({ alert, reading }) => messageOf(alert, reading, format));
  });

/** For prices that are newer than the list of splits: a stock rings only on a fresh list. */
export async function takeConfirmedRings(market: AlertMarket, format: Format) {
  const alerts = (await loadDevice()).book.PriceAlert;
  const due = alertsMet(alerts, market);
  if (due.length === 0) return [];
  const stocks = due.some(({ alert }) => isStock(alert.subject))
    ? await latestStockActions(watchedBy(alerts).stocks)
    : market.stocks;
  return takeRings({ ...market, stocks }, format);
}
