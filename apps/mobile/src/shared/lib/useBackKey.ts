import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button while the calling component is the last one mounted to ask. */
export function useBackKey(onBack: () => void) {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => listener.remove();
  }, []);
}
