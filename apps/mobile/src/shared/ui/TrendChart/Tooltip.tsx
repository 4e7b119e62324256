import { View } from 'react-native';
import { Text } from '../Text';

/** Centred above `x` and kept within `width`: the spacer gives way before the pill would leave. */
export function Tooltip({ text, x, width }: { text: string; x: number; width: number }) {
  const offCentre = 2 * x - width;
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 bottom-full mb-2 justify-center"
      style={{ flexDirection: offCentre > 0 ? 'row' : 'row-reverse' }}>
      <View className="shrink" style={{ width: Math.abs(offCentre) }} />
      <View className="max-w-full rounded-lg bg-ink px-3 py-1">
        <Text figure size="caption" tone="canvas" className="text-center">
          {text}
        </Text>
      </View>
    </View>
  );
}
