import { orderBy } from 'es-toolkit';
import { useRecords } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { Button, EmptyState, Header, List, Screen } from '~/shared/ui';
import { BatchRow } from '../BatchRow';

export function HistoryView() {
  const { t } = useTranslation(['imports', 'common']);
  const batches = orderBy(useRecords('ImportBatch'), ['createdAt'], ['desc']);
  return (
    <Screen scroll={batches.length === 0} header={<Header title={t('history.title')} />}>
      {batches.length > 0 ? (
        <List
          data={batches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <BatchRow batch={item} />}
        />
      ) : (
        <EmptyState
          icon="time-outline"
          tone="info"
          title={t('history.emptyTitle')}
          message={t('history.empty')}>
          <Button label={t('common:importDocument')} onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
