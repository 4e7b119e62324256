import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells the queries when the app is in front and when the phone has a connection. */
export function watchPresence() {
  // Left on, NetInfo would poll a Google address on iOS. The app calls only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false))
  );
  focusManager.setEventListener((setFocused) => {
    const appState = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => appState.remove();
  });
}

export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
