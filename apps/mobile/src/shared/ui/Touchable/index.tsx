import { useState } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import type { TouchableProps } from './props';

const PRESSED = {
  shrink: { transform: [{ scale: 0.96 }] },
  dim: { opacity: 0.55 },
} satisfies Record<string, ViewStyle>;

/** Whatever can be tapped: a button to screen readers, and visibly pressed. */
export function Touchable({ feedback = 'dim', onPress, ...props }: TouchableProps) {
  const [pressed, setPressed] = useState(false);
  return (
    <Pressable
      role="button"
      onPress={() => onPress?.()}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={pressed ? PRESSED[feedback] : undefined}
      {...props}
    />
  );
}
