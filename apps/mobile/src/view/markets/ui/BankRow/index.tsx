import type { RankedBank } from '@kesedar/core/market';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuoteChange } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { Text, Touchable } from '~/shared/ui';
import { openInstrument } from '../../model/openInstrument';
import { PriceFlash } from '../PriceFlash';

export const BANK_COLUMNS = ['bid', 'ask', 'cost'] as const;

// On a narrow phone the three figures drop together under the name.
export const BANK_LAYOUT = {
  row: 'flex-row flex-wrap',
  name: 'min-w-[104px] flex-[99]',
  figures: 'grow basis-[219px] flex-row',
  // Not a percentage: a phone would take it of the whole row, not of the figures' box.
  column: 'min-w-[73px] grow pl-1',
};

interface BankRowProps extends RankedBank {
  /** Off when the table says once that every bank is out of hours. */
  namesHours: boolean;
}

export function BankRow({ name, quote, cost, spread, stale, best, namesHours }: BankRowProps) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const tone = stale ? 'muted' : 'ink';

  const figure = (column: (typeof BANK_COLUMNS)[number]) => {
    const leads = column !== 'ask' && best[column];
    const price = format.number(column === 'cost' ? cost : quote[column]);
    return (
      <View key={column} className={clsx('items-end pt-px', BANK_LAYOUT.column)}>
        <Text
          figure
          confined
          aria-label={`${t(column)} ${price}`}
          weight={column === 'cost' ? 'semibold' : 'regular'}
          tone={leads ? 'gain' : tone}>
          {price}
        </Text>
        {leads && (
          <View className="-mr-1 rounded-md bg-gain-tint px-1.5">
            <Text confined size="caption" weight="medium" tone="gain">
              {t('banks.best')}
            </Text>
          </View>
        )}
      </View>
    );
  };

  return (
    <Touchable
      onPress={() => openInstrument(quote.instrumentId)}
      className={clsx('py-[7px]', BANK_LAYOUT.row)}>
      <PriceFlash price={quote.last} />
      <View className={clsx('flex-row flex-wrap items-baseline gap-x-3', BANK_LAYOUT.name)}>
        <Text
          confined
          size="row"
          weight="semibold"
          tone={tone}
          className="min-w-[100px] shrink grow">
          {name}
        </Text>
        <Text
          figure
          confined
          size="caption"
          tone={best.spread ? 'gain' : 'muted'}
          className="shrink">
          {stale ? (
            <QuoteChange quote={quote} />
          ) : (
            t(best.spread ? 'banks.bestSpread' : 'banks.spread', {
              percent: format.percent(spread, { decimals: 2 }),
            })
          )}
        </Text>
        {namesHours && quote.outOfHours && !stale && (
          <Text confined size="caption" tone="gold">
            {t('banks.outOfHours')}
          </Text>
        )}
      </View>
      <View className={BANK_LAYOUT.figures}>{BANK_COLUMNS.map(figure)}</View>
    </Touchable>
  );
}
