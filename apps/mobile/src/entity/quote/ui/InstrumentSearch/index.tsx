import type { Instrument } from '@kesedar/core/api';
import { bankOf, instrumentOf, instrumentSearch, isSecurity } from '@kesedar/core/market';
import { clsx } from 'clsx';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { List, Notice, SearchBox, Text } from '~/shared/ui';
import { addToCatalogue } from '../../api/catalogue';
import { useCatalogue } from '../../model/useCatalogue';
import { useQuotes } from '../../model/useQuotes';
import { useWithUsStocks } from '../../model/useWithUsStocks';
import { InstrumentRow } from './InstrumentRow';

interface InstrumentSearchProps {
  onPick: (instrument: Instrument) => unknown;
  filter?: (instrument: Instrument, query: string) => boolean;
  autoFocus?: boolean;
  /** Also finds the banks' gold and silver. */
  banks?: boolean;
  /** Between the field and the list, until something is typed. */
  header?: ReactNode;
  /** `found` is also true while a match may yet come from the server. */
  footer?: (query: string, found: boolean) => ReactNode;
}

/** A search field over the priced catalogue. It fills a Screen with `scroll={false}`. */
export function InstrumentSearch({
  onPick,
  filter,
  autoFocus,
  banks,
  header,
  footer,
}: InstrumentSearchProps) {
  const { t } = useTranslation('markets');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const catalogue = useCatalogue();
  const quotes = useQuotes();
  // As one text, so that a price refresh does not index the catalogue again.
  const bankIds = banks ? [...quotes.keys()].filter(bankOf).sort().join() : '';
  const search = useMemo(
    () => instrumentSearch([...bankIds.split(',').filter(bankOf).map(instrumentOf), ...catalogue]),
    [catalogue, bankIds]
  );
  const matches = useMemo(() => (query ? search(query) : catalogue), [catalogue, search, query]);
  const { all, uncatalogued, isSearching } = useWithUsStocks(matches, query);
  const results = filter ? all.filter((instrument) => filter(instrument, query)) : all;

  function pick(instrument: Instrument) {
    if (uncatalogued.includes(instrument)) addToCatalogue(instrument);
    return onPick(instrument);
  }

  return (
    <View className="flex-1">
      <View className="gap-2 px-6 pb-2">
        <SearchBox
          label={t('search.label')}
          value={typed}
          onChange={setTyped}
          autoFocus={autoFocus}
        />
        {query === '' && header}
      </View>
      <List
        // Other results start at the top.
        key={results[0]?.id}
        data={results}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <InstrumentRow
            id={item.id}
            unpricedName={uncatalogued.includes(item) ? item.name : undefined}
            onPress={() => pick(item)}
          />
        )}
        ListEmptyComponent={
          catalogue.some(({ id }) => isSecurity(id)) ? (
            <Text
              tone="muted"
              aria-hidden={isSearching}
              className={clsx('py-8 text-center', isSearching && 'opacity-0')}>
              {t('search.none', { query })}
            </Text>
          ) : (
            <Notice icon="cloud-offline-outline" title={t('search.noCatalogue')} className="my-2" />
          )
        }
        ListFooterComponent={<>{footer?.(query, results.length > 0 || isSearching)}</>}
      />
    </View>
  );
}
