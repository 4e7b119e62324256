// The app's entry loads this: the phone runs the task with no screen, so no route is ever loaded.
import { watchedBy } from '@kesedar/core/alert';
import { quoteSchema } from '@kesedar/core/api';
import { isSecurity } from '@kesedar/core/market';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { getLocales } from 'expo-localization';
import { defineTask } from 'expo-task-manager';
import { fetchOfferBoard } from '~/entity/offer';
import { getChecked } from '~/shared/api';
import { loadDevice } from '~/shared/db';
import { createFormat } from '~/shared/format';
import { languageFor } from '~/shared/i18n';
import { serverTime } from '~/shared/lib';
import { notifier } from '~/shared/notifications';
import { takeRings } from '../model/ring';
import { latestStockActions } from './stockActions';

const TASK = 'price-alerts';

/** Android's shortest. Either phone may wait much longer. */
const LEAST_MINUTES_APART = 15;

async function checkAlerts() {
  // An alert that cannot be heard waits for the app to be opened.
  if ((await notifier?.readPermission())?.status !== 'granted') return;
  const { book, settings } = await loadDevice();
  const watched = watchedBy(book.PriceAlert);
  const ids = watched.ids.filter(isSecurity).join() || undefined;
  const [listed, board, stocks] = await Promise.all([
    getChecked('/quotes', quoteSchema.array(), { ids }),
    watched.offers ? fetchOfferBoard() : { offers: [] },
    latestStockActions(watched.stocks),
  ]);
  const quotes = new Map(listed.map((quote) => [quote.instrumentId, quote]));
  const format = createFormat(languageFor(settings.language, getLocales()), settings.amountsHidden);
  for (const message of await takeRings(
    { quotes, offers: board.offers, stocks, now: serverTime() },
    format
  ))
    await notifier?.ringAlert(message);
}

defineTask(TASK, () =>
  checkAlerts().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed
  )
);

export const checkInBackground = (wanted: boolean) =>
  wanted
    ? registerTaskAsync(TASK, { minimumInterval: LEAST_MINUTES_APART })
    : unregisterTaskAsync(TASK);
