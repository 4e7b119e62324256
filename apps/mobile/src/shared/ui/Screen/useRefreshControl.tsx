import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '../../theme';
import { showFailure } from '../Toast';

export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { leaf, surface } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = () => {
    setRefreshing(true);
    void onRefresh()
      .catch(showFailure)
      .finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={leaf}
      colors={[leaf]}
      progressBackgroundColor={surface}
    />
  );
}
