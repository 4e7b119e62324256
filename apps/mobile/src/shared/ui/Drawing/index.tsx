import clsx from 'clsx';
import { Image, View } from 'react-native';
import mark from '../../../../assets/mark.png';
import { TINT_CLASS, type Tint } from '../../theme';
import { Icon, type IconName } from '../Icon';

const MARK_SIZE = { width: 144, height: 144, marginTop: -14 };

export interface DrawingProps {
  /** Without one, the purse is drawn. */
  icon?: IconName;
  tone?: Tint;
}

export function Drawing({ icon, tone = 'gain' }: DrawingProps) {
  if (!icon) {
    return (
      <View
        aria-hidden
        className="h-[168px] w-[168px] items-center justify-center rounded-full bg-gain-tint/60">
        <Image source={mark} style={MARK_SIZE} />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      className={clsx('h-32 w-32 items-center justify-center rounded-full', TINT_CLASS[tone])}>
      <View className="h-[72px] w-[72px] -rotate-6 items-center justify-center rounded-3xl bg-canvas">
        <Icon name={icon} size={38} tone={tone} />
      </View>
      <View className="absolute right-2 top-2 h-8 w-8 items-center justify-center rounded-full bg-amber">
        <View className="h-5 w-5 rounded-full border-2 border-on-navy" />
      </View>
      <View className="absolute bottom-4 left-1 h-3.5 w-3.5 rounded-full bg-action" />
    </View>
  );
}
