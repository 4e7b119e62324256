import { addRunningPlans, BLANK_RUNNING_PLAN, runningPlansForm } from '@kesedar/core/card';
import { withRoutedCard } from '~/entity/card';
import { commit } from '~/shared/db';
import { FormScreen, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { newId } from '~/shared/lib';
import { Text } from '~/shared/ui';
import { RunningPlansField } from '../RunningPlansField';

const ONE_BLANK_ROW = { plans: [BLANK_RUNNING_PLAN] };

export const RunningPlansView = withRoutedCard(function RunningPlans({ ledger }) {
  const { t } = useTranslation('cards', { keyPrefix: 'running' });
  const day = useFormat().shortDay(ledger.closedStatement.cutDate);
  const form = useSchemaForm(runningPlansForm(ledger.today), ONE_BLANK_ROW);
  return (
    <FormScreen
      title={t('title')}
      form={form}
      onSave={({ plans }) => commit(addRunningPlans(ledger, plans, newId))}>
      <Text tone="muted">{t('datedHint', { day })}</Text>
      <RunningPlansField />
    </FormScreen>
  );
});
