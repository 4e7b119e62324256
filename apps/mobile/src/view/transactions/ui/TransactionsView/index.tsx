import { monthOf } from '@kesedar/core/calendar';
import type { TransactionKind } from '@kesedar/core/portfolio';
import { useState } from 'react';
import { View } from 'react-native';
import { TransactionRow } from '~/entity/holding';
import { useSetting } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Chips, EmptyState, Header, List, Screen, SearchBox, SectionTitle } from '~/shared/ui';
import { useActivitySearch } from '../../model/useActivitySearch';

export function TransactionsView() {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const currency = useSetting('displayCurrency');
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<TransactionKind | 'all'>('all');
  const { found, kinds } = useActivitySearch(query, kind);
  return (
    <Screen header={<Header title={t('activity.title')} />} scroll={false}>
      <View className="gap-2 px-6">
        <SearchBox label={t('activity.search')} value={query} onChange={setQuery} />
        <Chips
          layout="scroll"
          label={t('form.kind')}
          options={[
            { value: 'all' as const, label: t('activity.all') },
            ...kinds.map((value) => ({ value, label: t(`kinds.${value}`) })),
          ]}
          value={kind}
          onChange={setKind}
        />
      </View>
      <List
        data={found}
        keyExtractor={({ step }) => step.transaction.id}
        keyboardDismissMode="on-drag"
        renderItem={({ item: { holding, step }, index }) => {
          const month = monthOf(step.transaction.date);
          return (
            <View>
              {!found[index - 1]?.step.transaction.date.startsWith(month) && (
                <SectionTitle title={format.longMonth(month)} />
              )}
              <TransactionRow named holding={holding} step={step} currency={currency} />
            </View>
          );
        }}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('activity.noMatchTitle')}
            message={t('activity.noMatch')}
          />
        }
      />
    </Screen>
  );
}
