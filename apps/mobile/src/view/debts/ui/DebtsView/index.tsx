import { useTranslation } from 'react-i18next';
import { Screen, Skeleton, TabHeader } from '~/shared/ui';

export function DebtsView() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.debts')} />}>
      <Skeleton rows={4} />
    </Screen>
  );
}
