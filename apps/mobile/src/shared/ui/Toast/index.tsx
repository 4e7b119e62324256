import { reversalOf } from '@kesedar/core/record';
import { once } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { commit, type WritePlan } from '../../db';
import { describeFailure, i18n } from '../../i18n';
import { feelSaved } from '../haptics';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const GLANCE_MS = 3000;
const DECIDE_MS = 7000;

interface Toast {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

const useLatest = create<{ toast?: Toast }>(() => ({}));
export const hideToast = () => useLatest.setState({ toast: undefined });
const IsHosted = createContext(false);

/** Lets the screens inside it show toasts. The lock screen stands outside. */
export function ToastHost({ children }: { children: ReactNode }) {
  const toast = useLatest((latest) => latest.toast);
  useEffect(() => {
    const timer =
      toast && setTimeout(hideToast, toast.action || toast.icon ? DECIDE_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);
  return <IsHosted value>{children}</IsHosted>;
}

function Message() {
  const isFocused = useIsFocused();
  const toast = useLatest((latest) => isFocused && latest.toast);
  if (!toast) return null;
  const { message, icon = 'checkmark-circle', action } = toast;
  return (
    <View
      role="alert"
      className="mx-4 my-2 min-h-[52px] flex-row items-center gap-3 rounded-2xl bg-ink px-4 py-1">
      <Icon name={icon} size={20} tone="canvas" />
      <Text weight="medium" tone="canvas" className="flex-1 py-2">
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="min-h-11 min-w-11 items-center justify-center">
          <Text weight="semibold" tone="canvas" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** A screen's place for the toast. It takes room from the scrolling part, so it covers nothing. */
export const ToastSlot = () => use(IsHosted) && <Message />;

export function showToast(message: string, { icon, action }: Omit<Toast, 'message'> = {}) {
  const onPress = once(() => {
    hideToast();
    action?.onPress();
  });
  AccessibilityInfo.announceForAccessibility(message);
  useLatest.setState({ toast: { message, icon, action: action && { ...action, onPress } } });
}

export const showFailure = (error: unknown) =>
  showToast(describeFailure(error), { icon: 'alert-circle' });

/** Saves, then offers Undo; or says why it could not. Gives whether it saved. */
export async function commitWithUndo(plan: WritePlan, message: string) {
  const changes = await commit(plan).catch(showFailure);
  if (!changes) return false;
  feelSaved();
  const onPress = () => commit(reversalOf(changes)).catch(showFailure);
  showToast(message, { action: { label: i18n.t('undo'), onPress } });
  return true;
}
