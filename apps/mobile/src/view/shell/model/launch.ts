import { queryOptions } from '@tanstack/react-query';
import { delay, noop, once } from 'es-toolkit';
import { loadAsync } from 'expo-font';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { recallQuotes } from '~/entity/quote';
import { recallRules } from '~/entity/rules';
import { claimDatabase, loadDevice } from '~/shared/db';
import { applyLanguage, languageFor } from '~/shared/i18n';
import { FONTS } from '~/shared/theme';
import { keepOfflineCopy } from './offlineCopy';

export const useOpenElsewhere = create(() => false);

const claimOnce = once(claimDatabase);

/** Should they fail, the system's own letters will do. */
const loadFonts = () => loadAsync(FONTS).catch(noop);

async function openDevice(onWait: () => void) {
  await claimOnce(onWait);
  useOpenElsewhere.setState(false);
  const [{ settings }, update] = await Promise.all([
    loadDevice(),
    keepOfflineCopy(),
    recallQuotes(),
    recallRules(),
    // Once the database is under way.
    delay(0).then(loadFonts),
  ]);
  return { settings, update };
}

/** Loads the words, the records and the last prices and rules side by side. */
export const launchQuery = queryOptions({
  queryKey: ['launch'],
  staleTime: 'static',
  retryOnMount: false,
  queryFn: async () => {
    // Why the records do not open is said in the phone's language.
    const worded = applyLanguage(languageFor('system', getLocales()));
    const readyToSay = () => worded.then(loadFonts);
    const onWait = () => void readyToSay().then(() => useOpenElsewhere.setState(true), noop);
    const { settings, update } = await openDevice(onWait).finally(readyToSay);
    await applyLanguage(languageFor(settings.language, getLocales()));
    // Last, because the old release is not let go while it is still serving files.
    await update?.();
    return true;
  },
});
