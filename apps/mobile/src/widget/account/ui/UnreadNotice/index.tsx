import { useUnreadCount } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Notice } from '~/shared/ui';

export function UnreadNotice() {
  const { t } = useTranslation('account', { keyPrefix: 'alerts' });
  const count = useUnreadCount();
  if (count === 0) return null;
  return (
    <Notice
      icon="arrow-up-circle-outline"
      title={t('unread', { count })}
      message={t('unreadKept')}
      className="my-1"
    />
  );
}
