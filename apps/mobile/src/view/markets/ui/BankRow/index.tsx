import type { RankedBank } from '@kesedar/core/market';
import { View } from 'react-native';
import { QuoteChange } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { dotted, Fact, Text, Touchable } from '~/shared/ui';
import { openInstrument } from '../../model/openInstrument';
import { useBankLayout } from '../../model/tableLayouts';
import { PriceFlash } from '../PriceFlash';

export const BANK_COLUMNS = ['bid', 'ask', 'cost'] as const;

interface BankRowProps extends RankedBank {
  /** Off when the table says once that every bank is out of hours. */
  namesHours: boolean;
}

export function BankRow({ name, quote, cost, spread, stale, best, namesHours }: BankRowProps) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const layout = useBankLayout();
  const tone = stale ? 'muted' : 'ink';

  const figure = (column: (typeof BANK_COLUMNS)[number]) => {
    const leads = column !== 'ask' && best[column];
    const price = format.number(column === 'cost' ? cost : quote[column]);
    if (layout.stacked) {
      const label = dotted(t(column), leads && t('banks.best'));
      return <Fact key={column} label={label} value={price} tone={leads ? 'gain' : tone} />;
    }
    return (
      <View key={column} className="items-end pt-px" style={layout.column}>
        <Text
          figure
          aria-label={`${t(column)} ${price}`}
          weight={column === 'cost' ? 'semibold' : 'regular'}
          tone={leads ? 'gain' : tone}>
          {price}
        </Text>
        {leads && (
          <View className="-mr-1 rounded-md bg-gain-tint px-1.5">
            <Text size="caption" weight="medium" tone="gain">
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
      className="flex-row flex-wrap py-[7px]">
      <PriceFlash price={quote.last} />
      <View className="flex-row flex-wrap items-baseline gap-x-3" style={layout.name}>
        <Text size="row" weight="semibold" tone={tone} className="min-w-[100px] shrink grow">
          {name}
        </Text>
        <Text figure size="caption" tone={best.spread ? 'gain' : 'muted'} className="shrink">
          {stale ? (
            <QuoteChange quote={quote} />
          ) : (
            t(best.spread ? 'banks.bestSpread' : 'banks.spread', {
              percent: format.percent(spread, { decimals: 2 }),
            })
          )}
        </Text>
        {namesHours && quote.outOfHours && !stale && (
          <Text size="caption" tone="gold">
            {t('banks.outOfHours')}
          </Text>
        )}
      </View>
      <View style={layout.figures}>{BANK_COLUMNS.map(figure)}</View>
    </Touchable>
  );
}
