import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackKey } from '../../lib';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useCoverScreens } from './SheetHost';

export { SheetHost } from './SheetHost';

const SLIDE = { duration: 220 };
const GAP_ABOVE = 48;
/** Only a vertical drag moves the sheet, so a chart inside it can be scrubbed. */
const DRAG_SLOP: [number, number] = [-10, 10];

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
);

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-[20px] border-t border-line bg-canvas" />
);

const Handle = () => <View className="mb-1 mt-2.5 h-1 w-10 self-center rounded-full bg-line" />;

interface SheetProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  /** Called once it has slid out of sight. */
  onGone?: () => void;
  children: ReactNode;
}

function PresentedSheet({ title, visible, onClose, onGone, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const [arrived, setArrived] = useState(false);
  useBackKey(onClose);
  useCoverScreens(visible);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  // The library loses a dismissal that comes before the sheet is laid out, and never reports it gone.
  useEffect(() => {
    if (arrived && !visible) modal.current?.dismiss();
  }, [arrived, visible]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + GAP_ABOVE}
      animationConfigs={SLIDE}
      activeOffsetY={DRAG_SLOP}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={() => setArrived(true)}
      onDismiss={onGone}>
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
    </BottomSheetModal>
  );
}

/** For short choices and explanations. Anything with a text field gets a screen instead. */
export function Sheet(props: SheetProps) {
  const [mounted, setMounted] = useState(false);
  if (props.visible && !mounted) setMounted(true);

  const onGone = () => {
    props.onClose();
    props.onGone?.();
    setMounted(false);
  };
  return mounted && <PresentedSheet {...props} onGone={onGone} />;
}
