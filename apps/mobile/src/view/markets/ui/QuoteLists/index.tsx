import type { Quote } from '@kesedar/core/api';
import { isSecurity } from '@kesedar/core/market';
import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { Band } from '~/shared/ui';
import { useDayLines } from '../../api/useDayLines';
import { useQuoteLayout } from '../../model/tableLayouts';
import { QuoteRow } from '../QuoteRow';
import { ColumnLabel, TableTitle } from '../TableHead';

interface QuoteListsProps {
  /** An empty one is not shown. */
  lists: { title: string; ids: readonly string[]; onMore?: () => void }[];
  known?: readonly Quote[];
}

const Tables = memo(function Tables({
  lists,
  known,
  dayLines,
}: QuoteListsProps & { dayLines: ReturnType<typeof useDayLines> }) {
  const { t } = useTranslation('markets');
  const layout = useQuoteLayout();
  return lists
    .filter(({ ids }) => ids.length > 0)
    .map(({ ids, ...head }, index) => (
      <Fragment key={head.title}>
        {index > 0 && <Band />}
        <View className="-mb-3 mt-1">
          <View className="-mb-1 flex-row flex-wrap items-center justify-end">
            <TableTitle {...head} className="flex-1" style={layout.name} />
            {ids.every(isSecurity) ? (
              <ColumnLabel label={t('securities.price')} />
            ) : (
              <>
                <ColumnLabel label={t('bid')} />
                <ColumnLabel label={t('ask')} style={layout.lastColumn} />
              </>
            )}
          </View>
          {ids.map((id) => (
            <QuoteRow
              key={id}
              id={id}
              known={known?.find(({ instrumentId }) => instrumentId === id)}
              dayPrices={dayLines?.find(({ instrumentId }) => instrumentId === id)?.prices}
            />
          ))}
        </View>
      </Fragment>
    ));
});

/** The small charts are asked for only while the tab is in front. A change of tab redraws no table. */
export function QuoteLists(props: QuoteListsProps) {
  return <Tables {...props} dayLines={useDayLines(props.lists.flatMap(({ ids }) => ids))} />;
}
