import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Drawing, type DrawingProps } from '../Drawing';
import { Text } from '../Text';

/** On a phone shorter than this, the drawing shrinks so that the actions stay in sight. */
const ROOMY_HEIGHT = 700;

interface EmptyStateProps extends DrawingProps {
  title: string;
  message: string;
  /** The next actions, stacked. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children, ...drawing }: EmptyStateProps) {
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  return (
    <View className={clsx('grow items-center justify-center', roomy ? 'py-8' : 'pb-4 pt-1')}>
      <View className={roomy ? 'my-0 scale-100' : '-mb-6 -mt-4 scale-75'}>
        <Drawing {...drawing} />
      </View>
      <Text role="heading" size="heading" className="mt-6 text-center">
        {title}
      </Text>
      <Text size={roomy ? 'row' : 'body'} tone="muted" className="mt-2 px-3 text-center">
        {message}
      </Text>
      {children && (
        <View className={clsx('gap-3 self-stretch', roomy ? 'mt-7' : 'mt-3')}>{children}</View>
      )}
    </View>
  );
}
