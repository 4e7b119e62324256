import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TINT_CLASS, useTextScale, type Tint } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PanelProps {
  title?: string;
  tone?: Tint;
  onPress?: () => unknown;
  className?: string;
  children: ReactNode;
}

export function Panel({ title, tone = 'muted', onPress, className, children }: PanelProps) {
  const { cramped } = useTextScale();
  const Box = onPress ? Touchable : View;
  return (
    <Box
      className={clsx(
        'rounded-2xl px-4 py-3',
        TINT_CLASS[tone],
        cramped && '!min-w-full max-w-full',
        className
      )}
      {...(onPress && { onPress })}>
      {title !== undefined && (
        <Text size="row" weight="semibold" className="py-1">
          {title}
        </Text>
      )}
      {children}
    </Box>
  );
}
