import { localDay, MINUTE_MS } from '@kesedar/core/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Calls back at each full minute, and on return since timers sleep in the background. */
function onTick(notify: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        wait();
        notify();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS)
    );
  };
  wait();
  const appState = AppState.addEventListener('change', notify);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

export const currentDay = () => localDay(Date.now());
const currentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** Changes at midnight with the app open. */
export const useToday = () => useSyncExternalStore(onTick, currentDay);

/** The time in milliseconds, to the minute. */
export const useNow = () => useSyncExternalStore(onTick, currentMinute);
