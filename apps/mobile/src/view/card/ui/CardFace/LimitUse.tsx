import { sumBy } from 'es-toolkit';
import { View } from 'react-native';
import { useCardFormat, useCardTotals, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { ProgressBar, Text } from '~/shared/ui';
import { BALANCES, BALANCE_COLOURS } from '../Balance';

export function LimitUse({ ledger }: CardProps) {
  const { t } = useTranslation('cards');
  const format = useCardFormat();
  const { limit, sharedWith } = ledger;
  const { available, unpriced } = useCardTotals(ledger);
  const own = BALANCES.map((name) => ({
    share: Math.max(0, ledger[name] - (name === 'accumulated' ? ledger.credit : 0)) / limit,
    colour: BALANCE_COLOURS[name],
  }));
  const others = Math.max(0, 1 - available / limit - sumBy(own, ({ share }) => share));
  return (
    <>
      <ProgressBar
        label={t('limitUsed')}
        parts={[...own, { share: others, colour: 'outline' }]}
        track="navy-line"
      />
      <View className="mt-2 flex-row flex-wrap justify-between gap-x-3">
        <Text figure size="caption" tone="on-navy-muted">
          {t('available', { amount: format.brief(Math.max(0, available)) })}
        </Text>
        <Text figure size="caption" tone="on-navy-muted">
          {t('limit', { amount: format.brief(limit) })}
        </Text>
      </View>
      {sharedWith.length > 0 && (
        <Text size="caption" tone="on-navy-muted" className="mt-1">
          {t('sharedWith', { cards: sharedWith.map(({ name }) => name).join(', ') })}
        </Text>
      )}
      {unpriced.length > 0 && (
        <Text size="caption" tone="on-navy" className="mt-1">
          {t('foreign.leftOut', {
            currencies: unpriced.map(({ currency }) => currency).join(', '),
          })}
        </Text>
      )}
    </>
  );
}
