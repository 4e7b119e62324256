import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { goBack } from '../../lib';
import { IconButton } from '../IconButton';
import { showMenu, type MenuItem } from '../Prompts';
import { Text } from '../Text';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  /** One icon button, or with `menu` the three dots that open those choices. */
  action?: ReactNode;
  menu?: MenuItem[];
}

export function Header({ title, onBack = goBack, action, menu }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center px-2">
      <IconButton icon="chevron-back" label={t('back')} tone="muted" onPress={onBack} />
      <Text role="heading" size="section" numberOfLines={3} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-11">
        {menu ? (
          <IconButton
            icon="ellipsis-vertical"
            label={t('more')}
            tone="muted"
            onPress={() => showMenu(title, menu)}
          />
        ) : (
          action
        )}
      </View>
    </View>
  );
}

/** The top of a tab: a large title or the wordmark, and icon buttons as children. */
export function TabHeader({ title, children }: { title: ReactNode; children?: ReactNode }) {
  return (
    <View className="min-h-14 flex-row items-center pl-6 pr-3.5">
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text role="heading" size="title">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}
