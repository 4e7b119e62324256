import { useTranslation } from 'react-i18next';
import { Screen, Skeleton, TabHeader } from '~/shared/ui';

export function CompareView() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.compare')} />}>
      <Skeleton rows={4} />
    </Screen>
  );
}
