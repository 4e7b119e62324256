// These two come first, as in the router's own entry: one for Fast Refresh, one to fetch scripts.
import '@expo/metro-runtime';
import 'expo';
import { delay, noop } from 'es-toolkit';
import { claimDatabase } from './src/shared/db/claim';
import { connect } from './src/shared/db/connection';
import { queryClient } from './src/shared/lib/queryClient';
import { launchQuery } from './src/view/shell/model/launch';

const LONGEST_WAIT_MS = 100;

/** SQLite's worker is started first, and reads the records while the rest sets itself up. */
async function start() {
  // The launch meets any failure of these again, and explains it.
  const opening = claimDatabase(noop).then(() => void connect().catch(noop), noop);
  await Promise.race([opening, delay(LONGEST_WAIT_MS)]);
  // Each pause lets the browser take the worker a step further.
  await delay(0);
  void queryClient.prefetchQuery(launchQuery);
  await delay(0);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would split the script
  require('expo-router/entry');
}

void start();
