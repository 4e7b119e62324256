// A background task has to be defined as the app's script loads, before any screen.
import './src/entity/alert/api/background';
import 'expo-router/entry';
import { queryClient } from './src/shared/lib/queryClient';
import { launchQuery } from './src/view/shell/model/launch';

// The database opens while the router sets itself up.
void queryClient.prefetchQuery(launchQuery);
