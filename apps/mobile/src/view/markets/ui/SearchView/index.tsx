import { isQuotable } from '@kesedar/core/market';
import { useTranslation } from 'react-i18next';
import { InstrumentSearch } from '~/entity/quote';
import { Header, Screen } from '~/shared/ui';
import { openInstrument } from '../../model/openInstrument';

export function SearchView() {
  const { t } = useTranslation('markets');
  return (
    <Screen scroll={false} header={<Header title={t('search.title')} />}>
      <InstrumentSearch
        autoFocus
        banks
        filter={({ id }) => isQuotable(id)}
        onPick={({ id }) => openInstrument(id)}
      />
    </Screen>
  );
}
