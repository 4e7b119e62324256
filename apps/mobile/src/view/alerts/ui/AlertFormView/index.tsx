import { productOf } from '@kesedar/core/alert';
import { isQuotable } from '@kesedar/core/market';
import { router, useLocalSearchParams } from 'expo-router';
import { InstrumentSearch } from '~/entity/quote';
import { useRecord } from '~/shared/db';
import { useEdited } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { Header, MissingScreen, Screen } from '~/shared/ui';
import { AlertForm } from '../AlertForm';

/** Edits the alert `id`, or sets one on `subject`, which is asked for first when there is none. */
export function AlertFormView() {
  const { t } = useTranslation('alerts');
  const { id, subject, method } = useLocalSearchParams<{
    id?: string;
    subject?: string;
    method?: string;
  }>();
  const alert = useEdited(useRecord('PriceAlert', id));
  if (id !== undefined) return alert ? <AlertForm alert={alert} /> : <MissingScreen />;
  if (subject === undefined) {
    return (
      <Screen scroll={false} header={<Header title={t('form.new')} />}>
        <InstrumentSearch
          banks
          filter={(instrument) => isQuotable(instrument.id)}
          onPick={(instrument) => router.setParams({ subject: instrument.id })}
        />
      </Screen>
    );
  }
  if (productOf(subject))
    return (
      <AlertForm
        alert={{
          kind: 'offer',
          subject,
          level: '',
          method: method === 'card' ? 'card' : 'transfer',
        }}
      />
    );
  return isQuotable(subject) ? (
    <AlertForm alert={{ kind: 'above', subject, level: '' }} />
  ) : (
    <MissingScreen />
  );
}
