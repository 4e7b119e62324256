import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useTranslation } from '~/shared/i18n';
import { askPermission, notifier, permissionQuery } from '~/shared/notifications';
import { Notice, showFailure, Text } from '~/shared/ui';

/** Says when alerts are checked, or that they cannot ring. With `willAsk`, saving asks for leave. */
export function WhenChecked({ willAsk }: { willAsk?: boolean }) {
  const { t } = useTranslation('alerts');
  const permission = useQuery(permissionQuery).data;
  if (permission && permission.status !== 'granted' && !(willAsk && permission.canAskAgain)) {
    const allow = permission.canAskAgain ? askPermission : openSettings;
    return (
      <Notice
        icon="notifications-off-outline"
        title={t('silenced.title')}
        message={t('silenced.message')}
        action={{ label: t('silenced.action'), onPress: () => allow().catch(showFailure) }}
      />
    );
  }
  return (
    <Text size="caption" tone="muted">
      {t(notifier ? 'checked.phone' : 'checked.web')}
    </Text>
  );
}
