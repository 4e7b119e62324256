import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Drawing, type DrawingProps } from '../Drawing';
import { Text } from '../Text';

/** On shorter phones the drawing shrinks, and then goes, so that the actions stay in sight. */
const ROOMY_HEIGHT = 700;
const DRAWING_HEIGHT = 560;
const NOTE_HEIGHT = 170;

interface EmptyStateProps extends DrawingProps {
  title: string;
  message: string;
  /** A note under it must be in sight too. */
  aboveNote?: boolean;
  /** The next actions, stacked. */
  children?: ReactNode;
}

export function EmptyState({ title, message, aboveNote, children, ...drawing }: EmptyStateProps) {
  const height = useWindowDimensions().height - (aboveNote ? NOTE_HEIGHT : 0);
  const roomy = height >= ROOMY_HEIGHT;
  return (
    <View className={clsx('grow items-center justify-center', roomy ? 'py-8' : 'pb-4 pt-1')}>
      {height >= DRAWING_HEIGHT && (
        <View className={roomy ? 'mb-6 scale-100' : '-mt-4 scale-75'}>
          <Drawing {...drawing} />
        </View>
      )}
      <Text role="heading" size="heading" className="text-center">
        {title}
      </Text>
      <Text size={roomy ? 'row' : 'body'} tone="muted" className="mt-2 px-3 text-center">
        {message}
      </Text>
      {children && (
        <>
          <View className={roomy ? 'h-7' : 'h-3 max-h-7 grow'} />
          <View className="gap-3 self-stretch">{children}</View>
        </>
      )}
    </View>
  );
}
