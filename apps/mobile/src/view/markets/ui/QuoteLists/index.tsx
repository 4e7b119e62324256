import type { Quote } from '@kesedar/core/api';
import { isSecurity } from '@kesedar/core/market';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Band } from '~/shared/ui';
import { useDayLines } from '../../api/useDayLines';
import { QUOTE_COLUMN, QuoteRow } from '../QuoteRow';
import { ColumnLabel, TableTitle } from '../TableHead';

interface QuoteListsProps {
  /** An empty one is not shown. */
  lists: { title: string; ids: readonly string[]; onMore?: () => void }[];
  known?: readonly Quote[];
}

export function QuoteLists({ lists, known }: QuoteListsProps) {
  const { t } = useTranslation('markets');
  const dayLines = useDayLines(lists.flatMap(({ ids }) => ids));
  return lists
    .filter(({ ids }) => ids.length > 0)
    .map(({ ids, ...head }, index) => (
      <Fragment key={head.title}>
        {index > 0 && <Band />}
        <View className="-mb-3 mt-1">
          <View className="-mb-1 flex-row items-center">
            <TableTitle {...head} className="flex-1" />
            {ids.every(isSecurity) ? (
              <ColumnLabel label={t('securities.price')} />
            ) : (
              <>
                <ColumnLabel label={t('bid')} />
                <ColumnLabel label={t('ask')} className={QUOTE_COLUMN} />
              </>
            )}
          </View>
          {ids.map((id) => (
            <QuoteRow
              key={id}
              id={id}
              known={known?.find(({ instrumentId }) => instrumentId === id)}
              dayPrices={dayLines.get(id)}
            />
          ))}
        </View>
      </Fragment>
    ));
}
