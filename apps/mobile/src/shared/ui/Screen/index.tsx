import clsx from 'clsx';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastSlot } from '../Toast';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { useRefreshControl } from './useRefreshControl';

const MIN_TOP_INSET = 12;
/** Keeps the focused field and its error clear of the buttons that ride on the keyboard. */
const ROOM_ABOVE_KEYBOARD = 128;
const FILL = { flexGrow: 1 };

interface ScreenProps {
  header?: ReactNode;
  /** Buttons pinned to the bottom, side by side. They ride above the keyboard. */
  footer?: ReactNode;
  /** Lies over the bottom right of the content, and rises with a toast. */
  floating?: ReactNode;
  /** Off for a screen that brings its own list, and with it its own gutters. */
  scroll?: boolean;
  /** Another key starts again from the top. */
  scrollKey?: string;
  onRefresh?: () => Promise<unknown>;
  className?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  floating,
  scroll = true,
  scrollKey,
  onRefresh,
  className,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: Math.max(insets.top, MIN_TOP_INSET), paddingBottom: bottom }}>
      {header}
      <View className="flex-1">
        {scroll ? (
          <KeyboardAwareScrollView
            key={scrollKey}
            bottomOffset={ROOM_ABOVE_KEYBOARD}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={FILL}>
            <View className={clsx('grow px-6 pb-6', className)}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View className={clsx('flex-1', className)}>{children}</View>
        )}
        {floating && <View className="absolute bottom-4 right-5">{floating}</View>}
      </View>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ToastSlot />
        {footer && (
          <View className="flex-row flex-wrap gap-3 bg-canvas px-6 pb-4 pt-3">{footer}</View>
        )}
      </KeyboardStickyView>
    </View>
  );
}
