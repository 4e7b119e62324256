import clsx from 'clsx';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { usePalette } from '../../theme';
import { Icon } from '../Icon';

/** While no more than the gutter is out of sight, nothing is. */
const GUTTER = 24;

function Edge({ side }: { side: 'back' | 'forward' }) {
  return (
    <View
      className={clsx(
        'pointer-events-none absolute inset-y-0 w-4 justify-center bg-canvas',
        side === 'back' ? 'left-0 items-end' : 'right-0'
      )}
      style={{ boxShadow: `0 0 14px 14px ${usePalette().canvas}` }}>
      <Icon name={`chevron-${side}`} size={14} tone="muted" />
    </View>
  );
}

interface SideScrollProps {
  ref?: Ref<ScrollView>;
  /** For the row inside. */
  className?: string;
  children: ReactNode;
}

/** A row that runs through the gutters. It fades into an arrow on each side that holds more. */
export function SideScroll({ ref, className, children }: SideScrollProps) {
  const measured = useRef({ offset: 0, shown: Infinity, whole: 0 });
  const [moreBefore, setMoreBefore] = useState(false);
  const [moreAfter, setMoreAfter] = useState(false);

  function note(change: Partial<typeof measured.current>) {
    const { offset, shown, whole } = Object.assign(measured.current, change);
    setMoreBefore(offset > GUTTER);
    setMoreAfter(whole - shown - offset > GUTTER);
  }
  return (
    <View className="-mx-6 overflow-hidden">
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        contentContainerClassName={className}
        onLayout={({ nativeEvent }) => note({ shown: nativeEvent.layout.width })}
        onContentSizeChange={(whole) => note({ whole })}
        onScroll={({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.x })}>
        {children}
      </ScrollView>
      {moreBefore && <Edge side="back" />}
      {moreAfter && <Edge side="forward" />}
    </View>
  );
}
