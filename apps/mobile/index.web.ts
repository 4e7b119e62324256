// These two come first, as in the router's own entry: one for Fast Refresh, one to fetch scripts.
import '@expo/metro-runtime';
import 'expo';
import { delay } from 'es-toolkit';
import { whenOpening } from './src/shared/db/connection';
import { queryClient } from './src/shared/lib/queryClient';
import { launchQuery } from './src/view/shell/model/launch';

const LONGEST_WAIT_MS = 500;

void queryClient.prefetchQuery(launchQuery);

// SQLite's worker is started first, and reads the records while the router sets itself up.
void Promise.race([whenOpening.then(() => delay(0)), delay(LONGEST_WAIT_MS)]).then(() =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would split the script
  require('expo-router/entry')
);
