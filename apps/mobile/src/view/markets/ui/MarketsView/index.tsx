import { useTranslation } from 'react-i18next';
import { Screen, Skeleton, TabHeader } from '~/shared/ui';

export function MarketsView() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.markets')} />}>
      <Skeleton rows={4} />
    </Screen>
  );
}
