import clsx from 'clsx';
import { View } from 'react-native';
import { Touchable } from '../Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function Toggle({ label, value, onChange }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      feedback="shrink"
      onPress={() => onChange(!value)}
      className="h-11 justify-center">
      <View
        className={clsx(
          'w-[52px] rounded-full p-1',
          value ? 'items-end bg-leaf' : 'items-start bg-outline'
        )}>
        <View className="h-6 w-6 rounded-full bg-on-navy" />
      </View>
    </Touchable>
  );
}
