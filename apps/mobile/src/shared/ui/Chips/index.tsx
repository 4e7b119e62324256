import clsx from 'clsx';
import { useEffect, useRef } from 'react';
import { View, type ScrollView } from 'react-native';
import { SideScroll } from '../SideScroll';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Leaves part of the chip before the chosen one in view. */
const LEAD_IN = 120;
const showing = (start = 0) => ({ x: Math.max(0, start - LEAD_IN) });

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
    scroller.current?.scrollTo(showing(starts.current.get(value)));
  }, [value]);

  function place(chip: Value, start: number) {
    if (chip === value && !starts.current.has(chip))
      scroller.current?.scrollTo({ ...showing(start), animated: false });
    starts.current.set(chip, start);
  }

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
        const chip = (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            feedback="shrink"
            onPress={() => onChange(option.value)}
            className={clsx(bare ? 'py-1' : 'p-1', layout === 'wrap' && 'max-w-full')}>
            <View
              className={clsx(
                'min-h-9 items-center justify-center rounded-full',
                bare ? 'min-w-11 px-3' : 'px-3.5',
                chosen ? 'bg-ink' : bare ? 'bg-canvas' : 'bg-surface'
              )}>
              <Text weight="medium" tone={chosen ? 'canvas' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
        if (layout !== 'scroll') return chip;
        return (
          <View
            key={option.value}
            onLayout={({ nativeEvent }) => place(option.value, nativeEvent.layout.x)}>
            {chip}
          </View>
        );
      })}
    </View>
  );
  return layout === 'scroll' ? <SideScroll ref={scroller}>{group}</SideScroll> : group;
}
