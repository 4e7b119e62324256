import type { Currency } from '@kesedar/core/money';
import type { Valuation } from '@kesedar/core/portfolio';
import { useState } from 'react';
import { View } from 'react-native';
import { ProfitSheet, toneOfFigure, useAwaitingPrices, useHoldingText } from '~/entity/holding';
import { PriceStatus, usePriceStatus } from '~/entity/quote';
import { useTranslation } from '~/shared/i18n';
import {
  Badge,
  BigAmount,
  CurrencySwitch,
  dotted,
  Skeleton,
  Span,
  Text,
  Touchable,
} from '~/shared/ui';

export function Total({ valuation, currency }: { valuation: Valuation; currency: Currency }) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  const { loading, live, stale, time } = usePriceStatus();
  const [explaining, setExplaining] = useState(false);
  const { holdings, open, rates } = valuation;
  const figures = valuation.figures[currency];
  const held = holdings.length > 0;
  const isPartial = useAwaitingPrices(holdings);
  const tone = toneOfFigure(figures.unrealised);

  const aside = (figure: 'today' | 'realised') => (
    <Text figure tone="muted">
      {t(figure)}{' '}
      <Span tone={toneOfFigure(figures[figure])}>{text.change(figures[figure], currency)}</Span>
    </Text>
  );
  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text tone="muted" className="shrink grow">
          {dotted(t('totalValue'), held && live && time)}
        </Text>
        <CurrencySwitch />
      </View>
      {isPartial || (loading && figures.value === null) ? (
        <Skeleton height={78} />
      ) : (
        <BigAmount
          value={text.money(figures.value, currency)}
          tone={held && stale ? 'muted' : 'ink'}
        />
      )}
      {held && !isPartial && figures.unrealised !== null && (
        <Touchable
          accessibilityHint={t('holding.profitIn', { currency })}
          onPress={() => setExplaining(true)}
          className="-my-1 min-h-11 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 py-2">
          {open.length > 0 && (
            <Badge
              size="body"
              tone={tone}
              label={t(tone === 'loss' ? 'lossOf' : 'profitOf', {
                amount: text.profit(figures, currency).replace(/^[+−]/, ''),
              })}
            />
          )}
          {figures.today !== null && aside('today')}
          {figures.realised !== '0' && aside('realised')}
        </Touchable>
      )}
      {held && !loading && rates[currency] === null && (
        <Text tone="muted">{t('gaps.noRate', { currency })}</Text>
      )}
      {held && !live && <PriceStatus />}
      <ProfitSheet
        holdings={holdings}
        currency={currency}
        rates={rates}
        visible={explaining}
        onClose={() => setExplaining(false)}
      />
    </View>
  );
}
