import type { Hundredths } from '@kesedar/core/debt';
import { kurusText } from '@kesedar/core/form';
import { LIRA } from '@kesedar/core/market';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { sumText } from '~/entity/debt';
import { useField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Text, Touchable } from '~/shared/ui';

interface AmountOffersProps {
  sums: { label: string; amount: Hundredths }[];
  unit?: string;
}

/** The usual sums to pay. A tap fills the form's amount. */
export function AmountOffers({ sums, unit = LIRA.id }: AmountOffersProps) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const { value, change } = useField('amount');
  const offers = sums.filter(({ amount }) => amount > 0);
  if (offers.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={t('pay.offers')} className="flex-row flex-wrap gap-2">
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
              {sumText({ unit, amount }, format)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
