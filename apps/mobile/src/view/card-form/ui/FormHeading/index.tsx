import { View } from 'react-native';
import { Text } from '~/shared/ui';

export function FormHeading({ title, hint }: { title: string; hint?: string }) {
  return (
    <View className="-mb-1 mt-3 gap-0.5">
      <Text role="heading" size="section">
        {title}
      </Text>
      {hint !== undefined && (
        <Text size="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
