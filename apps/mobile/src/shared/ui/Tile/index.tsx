import clsx from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { TINT_CLASS, type Tint } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface TileProps {
  icon?: IconName;
  /** A few letters in place of an icon: "THY", "4/9". */
  label?: string;
  /** The row says its letters too, so screen readers pass over them. */
  repeated?: boolean;
  tone?: Tint;
}

/** The tinted square that opens a row. */
export const Tile = memo(function Tile({ icon, label, repeated, tone = 'muted' }: TileProps) {
  return (
    <View
      aria-hidden={repeated}
      className={clsx('h-11 w-11 items-center justify-center rounded-xl', TINT_CLASS[tone])}>
      {icon ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <Text size="caption" weight="semibold" tone={tone} confined>
          {label}
        </Text>
      )}
    </View>
  );
});
