import clsx from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { ChoiceProps } from '../Chips';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SLIDE = { duration: 180 };

/** The amber switch with a sliding thumb. It fills its parent unless given a width. */
export function PillSwitch<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: ChoiceProps<Value> & { className?: string }) {
  const share = 100 / options.length;
  const start =
    share *
    Math.max(
      0,
      options.findIndex((option) => option.value === value)
    );
  const slide = useAnimatedStyle(
    () => ({ left: withTiming(`${start}%` as const, SLIDE) }),
    [start]
  );
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('rounded-full bg-track px-[5px]', className)}>
      <View className="flex-row">
        <Animated.View
          style={[{ position: 'absolute', top: 5, bottom: 5, width: `${share}%` }, slide]}>
          <View className="flex-1 rounded-full bg-thumb" />
        </Animated.View>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 items-center justify-center px-0.5 py-1.5">
            <Text
              weight="medium"
              tone={option.value === value ? 'on-action' : 'ink'}
              confined
              className="text-center">
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
