import { useTranslation } from 'react-i18next';
import { Screen, Skeleton, TabHeader } from '~/shared/ui';

export function PortfolioView() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.index')} />}>
      <Skeleton rows={4} />
    </Screen>
  );
}
