import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button while the calling component is mounted. */
export function useBackKey(onBack: () => void) {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
