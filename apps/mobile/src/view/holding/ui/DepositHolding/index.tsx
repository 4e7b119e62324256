import { daysBetween } from '@kesedar/core/calendar';
import { currentTermOf } from '@kesedar/core/portfolio';
import { View } from 'react-native';
import { addTransaction, TermFacts, useHoldingText } from '~/entity/holding';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Button, Fact, Notice, Panel, ProgressBar, Text } from '~/shared/ui';
import type { HoldingProps } from '../../model/props';
import { HoldingProfit } from '../HoldingProfit';

export function DepositHolding(props: HoldingProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'deposit' });
  const format = useFormat();
  const text = useHoldingText();
  const today = useToday();
  const { position } = props.valued;
  const term = currentTermOf(position);
  if (!term) return <HoldingProfit {...props} />;
  const left = daysBetween(today, term.maturity);
  const maturity = text.maturity(term.maturity, today);
  return (
    <>
      {left > 0 ? (
        <View className="mt-3 gap-1.5">
          <ProgressBar
            label={t('left', { count: left })}
            track="surface"
            parts={[{ share: 1 - left / term.days, colour: 'action' }]}
          />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text size="caption" tone="muted">
              {t('began', { day: format.nearDay(term.start, today) })}
            </Text>
            <Text size="caption" tone="muted">
              {t('left', { count: left })}
            </Text>
          </View>
        </View>
      ) : (
        <Notice icon="alarm-outline" title={maturity} message={t('maturedWhy')} className="mt-3" />
      )}
      <Panel className="mt-3">
        <Fact label={t('principal')} value={text.money(term.principal, position.currency)} />
        <TermFacts term={term} currency={position.currency} />
      </Panel>
      <HoldingProfit {...props} />
    </>
  );
}

export function DepositButtons({ valued: { holding, position } }: HoldingProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'deposit' });
  const today = useToday();
  const term = currentTermOf(position);
  if (!term) return null;
  const matured = term.maturity <= today;
  return (
    <>
      <Button
        variant="outlined"
        label={t(matured ? 'close' : 'breakEarly')}
        onPress={() => addTransaction(holding.id, 'close')}
        className="flex-1"
      />
      {matured && (
        <Button
          label={t('renew')}
          onPress={() => addTransaction(holding.id, 'renew')}
          className="flex-1"
        />
      )}
    </>
  );
}
