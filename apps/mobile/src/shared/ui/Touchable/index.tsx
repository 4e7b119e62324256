import { useState } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

const PRESSED = {
  shrink: { transform: [{ scale: 0.96 }] },
  dim: { opacity: 0.55 },
} satisfies Record<string, ViewStyle>;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  feedback?: keyof typeof PRESSED;
  onPress?: () => unknown;
}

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
