import { queryOptions } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { recallQuotes } from '~/entity/quote';
import { recallRules } from '~/entity/rules';
import { claimDatabase, connect, loadDevice } from '~/shared/db';
import { applyLanguage, languageFor } from '~/shared/i18n';
import { loadFonts } from '~/shared/theme';
import { keepOfflineCopy } from './offlineCopy';

export const useOpenElsewhere = create(() => false);

/** Should they fail, the system's own letters will do. */
const tryFonts = () => loadFonts().catch(noop);

async function openDevice(onWait: () => void) {
  await claimDatabase(onWait);
  useOpenElsewhere.setState(false);
  const [{ settings }, update] = await Promise.all([
    loadDevice(),
    keepOfflineCopy(),
    recallQuotes(),
    recallRules(),
    // Once the reads are under way.
    connect().then(tryFonts),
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
    const readyToSay = () => worded.then(tryFonts);
    const onWait = () => void readyToSay().then(() => useOpenElsewhere.setState(true), noop);
    const { settings, update } = await openDevice(onWait).finally(readyToSay);
    await applyLanguage(languageFor(settings.language, getLocales()));
    // Last, because the old release is not let go while it is still serving files.
    await update?.();
    return true;
  },
});
