import { letGo, useOverruled } from '~/entity/account';
import { useTranslation } from '~/shared/i18n';
import { Button, EmptyState, Header, List, Screen, showFailure, Text } from '~/shared/ui';
import { LostChange } from '../LostChange';

export function OverwrittenView() {
  const { t } = useTranslation('account', { keyPrefix: 'overruled' });
  const { data: entries, refetch } = useOverruled();
  const reread = () => refetch();
  const leaveAll = entries && entries.length > 1 && (
    <Button
      variant="quiet"
      label={t('leaveAll')}
      onPress={() => letGo(entries).then(reread, showFailure)}
      className="flex-1"
    />
  );

  if (entries?.length === 0) {
    return (
      <Screen header={<Header title={t('title')} />}>
        <EmptyState icon="cloud-done-outline" title={t('none')} message={t('noneHint')} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} header={<Header title={t('title')} />} footer={leaveAll}>
      <List
        data={entries}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => <LostChange entry={item} onAnswer={reread} />}
        ListHeaderComponent={
          <Text tone="muted" className="py-2">
            {t('explanation')}
          </Text>
        }
      />
    </Screen>
  );
}
