import clsx from 'clsx';
import { View } from 'react-native';
import { typeAt, useTextScale } from '../../theme';
import { Chips, type ChoiceProps } from '../Chips';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sliding } from './Sliding';

const LOOKS = {
  bold: {
    box: 'px-[5px]',
    track: 'inset-y-0 bg-track',
    thumb: 'my-[5px]',
    size: 'body',
  },
  quiet: {
    box: 'px-[3px]',
    track: 'inset-y-1.5 bg-gold-tint',
    thumb: 'my-[9px]',
    size: 'caption',
  },
} as const;

/** A letter's width as a share of its size, and the padding round a choice's label. */
const LETTER_WIDTH = 0.55;
const LABEL_PADDING = 8;

interface PillSwitchProps<Value> extends ChoiceProps<Value> {
  /** `quiet` is drawn smaller, and is as large to touch. */
  look?: keyof typeof LOOKS;
  /** At the usual text size. */
  width?: number;
  className?: string;
}

/**
 * The amber switch with a sliding thumb. It fills its parent unless given a width.
 * When a word is too long for its share, the choices become chips, which wrap.
 */
export function PillSwitch<Value extends string>({
  label,
  options,
  value,
  onChange,
  look = 'bold',
  width,
  className,
}: PillSwitchProps<Value>) {
  const { box, track, thumb, size } = LOOKS[look];
  const { scale, lineWidth } = useTextScale();
  const ownWidth = width && Math.min(width * scale, lineWidth);
  const letters = Math.max(
    ...options.flatMap((option) => option.label.split(' ').map((word) => word.length))
  );
  const needed = letters * LETTER_WIDTH * typeAt(size, scale).fontSize + LABEL_PADDING;
  if (needed * options.length > (ownWidth ?? lineWidth))
    return (
      <View className={className}>
        <Chips {...{ label, options, value, onChange }} />
      </View>
    );

  const share = 100 / options.length;
  const start =
    share *
    Math.max(
      0,
      options.findIndex((option) => option.value === value)
    );
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx(box, className)}
      style={{ width: ownWidth }}>
      <View className={clsx('absolute inset-x-0 rounded-full', track)} />
      <View className="flex-row">
        <Sliding left={`${start}%`} width={`${share}%`}>
          <View className={clsx('flex-1 rounded-full bg-thumb', thumb)} />
        </Sliding>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 items-center justify-center px-0.5 py-2.5">
            <Text
              size={size}
              weight="medium"
              tone={option.value === value ? 'on-action' : 'ink'}
              className="text-center">
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
