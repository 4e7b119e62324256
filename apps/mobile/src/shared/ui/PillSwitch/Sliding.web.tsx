import { View } from 'react-native';
import type { SlidingProps } from './Sliding';

export function Sliding({ children, ...place }: SlidingProps) {
  return (
    <View className="absolute inset-y-0 web:transition-[left] web:duration-200" style={place}>
      {children}
    </View>
  );
}
