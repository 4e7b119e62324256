import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** The browser's own back and reload buttons pass the router's guard by. */
export function usePageGuard(isUnsaved: () => boolean, mayLeave: () => Promise<boolean>) {
  const screen = useNavigation();
  const onUnload = useEffectEvent((event: Event) => isUnsaved() && event.preventDefault());
  const onNavigate = useEffectEvent(async (event: NavigateEvent) => {
    const { userInitiated, navigationType, cancelable, defaultPrevented, destination } = event;
    if (!userInitiated || navigationType !== 'traverse' || !cancelable || defaultPrevented) return;
    if (!screen.isFocused() || !isUnsaved()) return;
    event.preventDefault();
    if (await mayLeave()) window.navigation.traverseTo(destination.key);
  });

  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal };
    window.addEventListener('beforeunload', (event) => onUnload(event), options);
    window.navigation?.addEventListener('navigate', (event) => onNavigate(event), options);
    return () => listening.abort();
  }, []);
}
