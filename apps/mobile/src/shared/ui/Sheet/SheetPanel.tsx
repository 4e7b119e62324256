import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { useBackKey } from '../../lib';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useCoverScreens } from './SheetHost';

const SLIDE = { duration: 220 };
const GAP_ABOVE = 48;
/** Only a vertical drag moves the sheet, so a chart inside it can be scrubbed. */
const DRAG_SLOP: [number, number] = [-10, 10];

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-[20px] border-t border-line bg-canvas" />
);

const Handle = () => <View className="mb-1 mt-2.5 h-1 w-10 self-center rounded-full bg-line" />;

export interface SheetProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  /** Called once it has slid out of sight. */
  onGone?: () => void;
  children: ReactNode;
}

export function SheetPanel({ title, visible, onClose, onGone, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [arrived, setArrived] = useState(false);
  useBackKey(onClose);
  useCoverScreens(visible);

  useEffect(() => Keyboard.dismiss(), []);

  // The library loses a dismissal that comes before the sheet is laid out, and never reports it gone.
  useEffect(() => {
    if (arrived && !visible) sheet.current?.forceClose();
  }, [arrived, visible]);

  return (
    <BottomSheet
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      topInset={insets.top + GAP_ABOVE}
      animationConfigs={SLIDE}
      activeOffsetY={DRAG_SLOP}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={() => setArrived(true)}
      onClose={onGone}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="px-6"
          style={{ paddingBottom: insets.bottom + 20 }}>
          <View className="-mr-2.5 mb-1 flex-row items-center">
            <Text role="heading" size="section" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} tone="muted" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
