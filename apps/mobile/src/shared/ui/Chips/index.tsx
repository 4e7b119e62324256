import clsx from 'clsx';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Leaves part of the chip before the chosen one in view. */
const LEAD_IN = 120;

export interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

interface ChipsProps<Value> extends ChoiceProps<Value> {
  /** `scroll` runs through the gutters on one line; `bare` is for a chart's ranges. */
  layout?: 'wrap' | 'scroll' | 'bare';
}

export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipsProps<Value>) {
  const scroller = useRef<ScrollView>(null);
  const starts = useRef(new Map<Value | undefined, number>());
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, (starts.current.get(value) ?? 0) - LEAD_IN) });
  }, [value]);

  const bare = layout === 'bare';
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx(
        'flex-row',
        layout === 'wrap' && '-mx-1',
        layout === 'scroll' ? 'px-5' : 'flex-wrap'
      )}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            feedback="shrink"
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => starts.current.set(option.value, nativeEvent.layout.x)}
            className={bare ? 'py-1' : 'p-1'}>
            <View
              className={clsx(
                'min-h-9 items-center justify-center rounded-full',
                bare ? 'min-w-11 px-3' : 'px-3.5',
                chosen ? 'bg-ink' : bare ? 'bg-canvas' : 'bg-surface'
              )}>
              <Text weight="medium" tone={chosen ? 'canvas' : 'muted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (layout !== 'scroll') return group;
  return (
    <View className="-mx-6">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        {group}
      </ScrollView>
    </View>
  );
}
