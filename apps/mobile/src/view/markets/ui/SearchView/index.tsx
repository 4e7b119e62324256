import { isQuotable } from '@kesedar/core/market';
import { InstrumentSearch } from '~/entity/quote';
import { useTranslation } from '~/shared/i18n';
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
