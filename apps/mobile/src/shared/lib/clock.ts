import { localDay, MINUTE_MS } from '@kesedar/core/calendar';
import { correctedTime, type ClockCorrection } from '@kesedar/core/sync';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

let correction: ClockCorrection | undefined;
const watchers = new Set<() => void>();

/** The device's clock, corrected by the server's where sync has found it wrong. */
export const currentTime = () => (correction ? correctedTime(Date.now(), correction) : Date.now());

export function correctClock(measured: ClockCorrection | undefined) {
  if (measured === correction) return;
  correction = measured;
  for (const notify of watchers) notify();
}

/** Calls back at each full minute, and on return since timers sleep in the background. */
function onTick(notify: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        wait();
        notify();
      },
      MINUTE_MS - (currentTime() % MINUTE_MS)
    );
  };
  wait();
  watchers.add(notify);
  const appState = AppState.addEventListener('change', notify);
  return () => {
    clearTimeout(timer);
    watchers.delete(notify);
    appState.remove();
  };
}

export const currentDay = () => localDay(currentTime());
const currentMinute = () => Math.floor(currentTime() / MINUTE_MS) * MINUTE_MS;

/** Changes at midnight with the app open. */
export const useToday = () => useSyncExternalStore(onTick, currentDay);

/** The time in milliseconds, to the minute. */
export const useNow = () => useSyncExternalStore(onTick, currentMinute);
