import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Drawing, type DrawingProps } from '../Drawing';
import { Text } from '../Text';

interface EmptyStateProps extends DrawingProps {
  title: string;
  message: string;
  /** The next actions, stacked. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children, ...drawing }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center py-8">
      <Drawing {...drawing} />
      <Text role="heading" size="heading" className="mt-6 text-center">
        {title}
      </Text>
      <Text size="row" tone="muted" className="mt-2 px-3 text-center">
        {message}
      </Text>
      {children && <View className="mt-7 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
