import { kurusText } from '@kesedar/core';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CardProps } from '~/entity/card';
import { useField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { Text, Touchable } from '~/shared/ui';

/** The minimum and the full statement, or the open one once that is paid. A tap fills the amount. */
export function PaymentOffers({ standing }: CardProps) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const { value, change } = useField('amount');
  const { closed, open, minimumLeft, closedStatement } = standing;
  const offers = [
    {
      label: t(closedStatement.minimumIsEstimate ? 'payment.minimumEstimate' : 'payment.minimum'),
      amount: minimumLeft < closed ? minimumLeft : 0,
    },
    closed > 0 ? { label: t('payment.full'), amount: closed } : { label: t('open'), amount: open },
  ].filter(({ amount }) => amount > 0);
  if (offers.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={t('payment.offers')} className="flex-row flex-wrap gap-2">
      {offers.map(({ label, amount }) => {
        const chosen = Number(value) === Number(kurusText(amount));
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={chosen}
            feedback="shrink"
            onPress={() => change(kurusText(amount))}
            className={clsx(
              'min-w-[48%] grow rounded-2xl px-4 py-3',
              chosen ? 'bg-ink' : 'bg-surface'
            )}>
            <Text size="caption" tone={chosen ? 'canvas' : 'muted'}>
              {label}
            </Text>
            <Text figure size="row" weight="semibold" tone={chosen ? 'canvas' : 'ink'}>
              {format.kurus(amount)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
