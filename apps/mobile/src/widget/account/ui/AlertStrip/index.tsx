import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '~/shared/ui';

interface AlertStripProps {
  icon: IconName;
  text: string;
  opens: Href;
  trailing?: ReactNode;
}

export function AlertStrip({ icon, text, opens, trailing }: AlertStripProps) {
  return (
    <View className="flex-row items-center bg-gold-tint pr-3">
      <Touchable
        onPress={() => router.navigate(opens)}
        className="min-h-11 flex-1 flex-row items-center gap-3 py-1.5 pl-6 pr-3">
        <Icon name={icon} size={20} tone="gold" />
        <Text size="caption" weight="semibold" tone="gold" className="flex-1">
          {text}
        </Text>
        {!trailing && <Icon name="chevron-forward" size={18} tone="gold" />}
      </Touchable>
      {trailing}
    </View>
  );
}
