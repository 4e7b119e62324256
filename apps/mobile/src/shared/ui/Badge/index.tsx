import clsx from 'clsx';
import { View } from 'react-native';
import { TINT_CLASS, type Tint } from '../../theme';
import { Text } from '../Text';

interface BadgeProps {
  label: string;
  tone?: Tint;
  size?: 'body' | 'caption';
}

export function Badge({ label, tone = 'muted', size = 'caption' }: BadgeProps) {
  return (
    <View className={clsx('shrink rounded-lg px-2 py-0.5', TINT_CLASS[tone])}>
      <Text figure size={size} weight="semibold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
