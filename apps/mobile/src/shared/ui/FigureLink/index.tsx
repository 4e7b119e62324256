import clsx from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface FigureLinkProps {
  label: string;
  value: string;
  path: string;
  alarming?: boolean;
  className?: string;
}

/** One figure under its name, leading to the screen that explains it. */
export function FigureLink({ label, value, path, alarming, className }: FigureLinkProps) {
  return (
    <Touchable
      onPress={() => router.navigate(path)}
      className={clsx('max-w-full grow px-4 py-3', className)}>
      <View className="max-w-full flex-row items-center">
        <Text size="caption" tone={alarming ? 'loss' : 'muted'} className="shrink">
          {label}
        </Text>
        <Icon name="chevron-forward" size={12} tone={alarming ? 'loss' : 'muted'} />
      </View>
      <Text figure size="row" weight="semibold" tone={alarming ? 'loss' : 'ink'}>
        {value}
      </Text>
    </Touchable>
  );
}
