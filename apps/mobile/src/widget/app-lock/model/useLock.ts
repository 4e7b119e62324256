import { useCallback, useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useSetting } from '~/shared/db';
import { checkOwner } from '../api/owner';
import { coverInSwitcher } from '../api/switcherCover';

/** Long enough to copy a figure from the bank's app and come back. */
const GRACE_MS = 30_000;

export function useLock() {
  const enabled = useSetting('appLock');
  const [state, setState] = useState<'open' | 'away' | 'locked'>(enabled ? 'locked' : 'open');

  const unlock = useCallback(() => checkOwner().then((isOwner) => isOwner && setState('open')), []);

  useEffect(() => {
    if (state !== 'locked') return;
    Keyboard.dismiss();
    void unlock();
  }, [state, unlock]);

  useEffect(() => {
    if (!enabled) return undefined;
    const uncover = coverInSwitcher();
    let leftAt = 0;
    const listener = AppState.addEventListener('change', (next) => {
      if (next === 'background') {
        leftAt = Date.now();
        setState((current) => (current === 'open' ? 'away' : current));
      } else if (next === 'active') {
        // A clock set back must not count as a short absence.
        const brief = Date.now() >= leftAt && Date.now() - leftAt < GRACE_MS;
        setState((current) => (current !== 'away' ? current : brief ? 'open' : 'locked'));
      }
    });
    return () => {
      listener.remove();
      uncover();
    };
  }, [enabled]);

  return { covered: enabled && state !== 'open', unlock };
}
