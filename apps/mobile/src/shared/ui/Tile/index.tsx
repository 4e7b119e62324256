import clsx from 'clsx';
import { View } from 'react-native';
import { TINT_CLASS, type Tint } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface TileProps {
  icon?: IconName;
  /** A few letters in place of an icon: "THY", "4/9". */
  label?: string;
  tone?: Tint;
}

/** The tinted square that opens a row. */
export function Tile({ icon, label, tone = 'muted' }: TileProps) {
  return (
    <View className={clsx('h-11 w-11 items-center justify-center rounded-xl', TINT_CLASS[tone])}>
      {icon ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <Text size="caption" weight="semibold" tone={tone} confined>
          {label}
        </Text>
      )}
    </View>
  );
}
