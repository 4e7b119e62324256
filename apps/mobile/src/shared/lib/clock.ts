import { localDay, MINUTE_MS } from '@kesedar/core/calendar';
import { correctedTime, type ClockCorrection } from '@kesedar/core/sync';
import memoizeOne from 'memoize-one';
import { AppState } from 'react-native';
import { useWhileShown } from './useWhileShown';

let correction: ClockCorrection | undefined;
const watchers = new Set<() => void>();
const tick = () => watchers.forEach((notify) => notify());

/** The device's clock, corrected by the server's where sync has found it wrong. */
export const currentTime = () => (correction ? correctedTime(Date.now(), correction) : Date.now());

export function correctClock(measured: ClockCorrection | undefined) {
  if (measured === correction) return;
  correction = measured;
  tick();
}

let serverLead: number | undefined;

/** The server's clock, which dates every price. A guest's own is not corrected, and may be out. */
export const serverTime = () =>
  serverLead === undefined ? currentTime() : Date.now() + serverLead;

/** To the minute, so that a reply's time on the way changes nothing. */
export function noteServerTime(time: number) {
  const lead = Math.round((time - Date.now()) / MINUTE_MS) * MINUTE_MS;
  if (lead === serverLead) return;
  serverLead = lead;
  tick();
}

/** At each full minute, and on return since timers sleep in the background. */
function startTicking() {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        wait();
        tick();
      },
      MINUTE_MS - (currentTime() % MINUTE_MS)
    );
  };
  wait();
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

let stopTicking: (() => void) | undefined;

function onTick(notify: () => void) {
  if (watchers.size === 0) stopTicking = startTicking();
  watchers.add(notify);
  return () => {
    watchers.delete(notify);
    if (watchers.size === 0) stopTicking?.();
  };
}

export const currentDay = () => localDay(currentTime());
const dayOfMinute = memoizeOne(localDay);

/** Something that follows from the time, which is given in milliseconds to the minute. */
export const useClock = <Value>(select: (now: number) => Value, read = currentTime) =>
  useWhileShown(onTick, () => select(Math.floor(read() / MINUTE_MS) * MINUTE_MS));

/** Changes at midnight with the app open. */
export const useToday = () => useClock(dayOfMinute);

export const useNow = () => useClock((now) => now);

/** For the age of a price or an offer. */
export const useServerNow = () => useClock((now) => now, serverTime);
