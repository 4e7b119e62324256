import { planActionDismissal, planActions } from '@kesedar/core/portfolio';
import { sortBy } from 'es-toolkit';
import { ActionCard, useFoundActions } from '~/entity/holding';
import { useTranslation } from '~/shared/i18n';
import { currentTime, goBack } from '~/shared/lib';
import { Button, commitWithUndo, EmptyState, Header, List, Screen, Text } from '~/shared/ui';

export function ActionsView() {
  const { t } = useTranslation(['portfolio', 'common']);
  // Splits first: they make a profit false, and the dividends after them depend on the answer.
  const found = sortBy(useFoundActions(), [({ action }) => Number(action.kind !== 'split')]);
  const certain = found.filter((one) => one.certain);
  const count = certain.length;
  const header = <Header title={t('actions.title')} />;
  const recordAll = () =>
    commitWithUndo(
      (book) => planActions(book, certain, currentTime()),
      t('actions.recorded', { count })
    );

  if (found.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkmark-done"
          title={t('actions.emptyTitle')}
          message={t('actions.empty')}>
          <Button variant="outlined" label={t('common:missing.action')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        found.length > 1 && (
          <>
            <Button
              variant="quiet"
              label={t('actions.skipAll')}
              onPress={() => commitWithUndo(planActionDismissal(found), t('actions.skipped'))}
              className="flex-1"
            />
            {count > 1 && (
              <Button
                label={t('actions.recordAll', { count })}
                onPress={recordAll}
                className="flex-1"
              />
            )}
          </>
        )
      }>
      <List
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ActionCard named found={item} />}
        ListHeaderComponent={
          <Text tone="muted" className="py-2">
            {t('actions.intro')}
          </Text>
        }
      />
    </Screen>
  );
}
