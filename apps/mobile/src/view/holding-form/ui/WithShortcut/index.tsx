import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, TextLink } from '~/shared/ui';

interface WithShortcutProps {
  hint?: string;
  shortcut: { label: string; onPress: () => void } | false | undefined;
  children: ReactNode;
}

/** A field with a hint and a link under it. The link's touch area stands in for the gap below. */
export function WithShortcut({ hint, shortcut, children }: WithShortcutProps) {
  return (
    <View className={shortcut ? '-mb-4' : 'mb-0'}>
      {children}
      {shortcut && (
        <View className="flex-row items-center gap-3">
          <Text size="caption" tone="muted" className="flex-1 py-2">
            {hint}
          </Text>
          <TextLink {...shortcut} className="shrink" />
        </View>
      )}
    </View>
  );
}
