import { router } from 'expo-router';
import { View } from 'react-native';
import { offerNewDebt } from '~/entity/debt';
import { changeSettings, useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { IconButton, Panel, showFailure, Text, TextLink } from '~/shared/ui';

export function useIsNewcomer() {
  const welcomed = useSetting('welcomed');
  return !useSetting('session') && !welcomed;
}

/** A first-run note on the empty Portfolio. Nothing waits for it to be read. */
export function Welcome() {
  const { t } = useTranslation(['everyday', 'debts']);
  return (
    <Panel>
      <Text weight="semibold" className="pr-7">
        {t('welcome.title')}
      </Text>
      <Text size="caption" tone="muted">
        {t('welcome.message')}
      </Text>
      <View className="-mb-3 -mt-1.5 flex-row flex-wrap gap-x-5">
        <TextLink chevron label={t('debts:add')} onPress={offerNewDebt} />
        <TextLink chevron label={t('welcome.signIn')} onPress={() => router.push('/sign-in')} />
      </View>
      <View className="absolute right-0 top-0">
        <IconButton
          icon="close"
          tone="muted"
          label={t('welcome.dismiss')}
          onPress={() => changeSettings({ welcomed: true }).catch(showFailure)}
        />
      </View>
    </Panel>
  );
}
