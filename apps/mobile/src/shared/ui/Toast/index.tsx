import { reversalOf } from '@kesedar/core/record';
import { once } from 'es-toolkit';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { commit, type WritePlan } from '../../db';
import { describeFailure, i18n } from '../../i18n';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Clears the tab bar and a screen's pinned buttons. */
const HEIGHT_ABOVE_EDGE = 88;

interface ToastDetails {
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

function Message({
  text1,
  isVisible,
  props: { icon = 'checkmark-circle', action },
}: ToastConfigParams<ToastDetails>) {
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className="min-h-[52px] w-[92%] flex-row items-center gap-3 rounded-2xl bg-ink px-4 py-1">
      <Icon name={icon} size={20} tone="canvas" />
      <Text weight="medium" tone="canvas" className="flex-1 py-2">
        {text1}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          // The toast's swipe would take over a tap that slips by two points.
          cancelable={false}
          className="min-h-11 min-w-11 items-center justify-center">
          <Text weight="semibold" tone="canvas" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const LAYOUTS = { message: Message };

export function ToastHost() {
  // The library avoids the keyboard only on iOS, and then covers the buttons riding on it.
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      type="message"
      config={LAYOUTS}
      position="bottom"
      bottomOffset={Math.max(keyboard, useSafeAreaInsets().bottom) + HEIGHT_ABOVE_EDGE}
    />
  );
}

export function showToast(message: string, { icon, action }: ToastDetails = {}) {
  const onPress = once(() => {
    Toast.hide();
    action?.onPress();
  });
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    visibilityTime: action || icon ? 7000 : 3000,
    props: { icon, action: action && { ...action, onPress } } satisfies ToastDetails,
  });
}

export const showFailure = (error: unknown) =>
  showToast(describeFailure(error), { icon: 'alert-circle' });

/** Saves, then offers Undo; or says why it could not. Gives whether it saved. */
export async function commitWithUndo(plan: WritePlan, message: string) {
  const changes = await commit(plan).catch(showFailure);
  if (!changes) return false;
  const onPress = () => commit(reversalOf(changes)).catch(showFailure);
  showToast(message, { action: { label: i18n.t('undo'), onPress } });
  return true;
}
