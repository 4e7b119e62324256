// These two come first, as in the router's own entry: one for Fast Refresh, one to fetch scripts.
import '@expo/metro-runtime';
import 'expo';
import { delay } from 'es-toolkit';
import { whenConnected } from './src/shared/db/connection';
import { queryClient } from './src/shared/lib/queryClient';
import { launchQuery } from './src/view/shell/model/launch';

const LONGEST_WAIT_MS = 500;

void queryClient.prefetchQuery(launchQuery);

// SQLite's worker opens in many small steps, and each would wait behind the router's long ones.
// Once open, it reads the records while the router sets itself up.
void Promise.race([whenConnected, delay(LONGEST_WAIT_MS)]).then(() =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would split the script
  require('expo-router/entry')
);
