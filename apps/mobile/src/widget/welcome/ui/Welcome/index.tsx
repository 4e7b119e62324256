import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changeSettings, useSetting } from '~/shared/db';
import { IconButton, Panel, showFailure, Text, TextLink } from '~/shared/ui';

/** A first-run note on the empty Portfolio. Nothing waits for it to be read. */
export function Welcome() {
  const { t } = useTranslation('settings', { keyPrefix: 'welcome' });
  const welcomed = useSetting('welcomed');
  const session = useSetting('session');
  if (welcomed || session) return null;
  return (
    <Panel className="flex-row items-start">
      <View className="-mb-2.5 flex-1">
        <Text weight="semibold">{t('title')}</Text>
        <Text size="caption" tone="muted">
          {t('message')}
        </Text>
        <TextLink
          chevron
          label={t('returning')}
          onPress={() => router.push('/sign-in')}
          className="-mt-1.5"
        />
      </View>
      <View className="-mr-3 -mt-2.5">
        <IconButton
          icon="close"
          tone="muted"
          label={t('dismiss')}
          onPress={() => changeSettings({ welcomed: true }).catch(showFailure)}
        />
      </View>
    </Panel>
  );
}
