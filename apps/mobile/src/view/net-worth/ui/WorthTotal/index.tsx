import { CURRENCIES, toLira, type Currency } from '@kesedar/core/money';
import type { NetWorth } from '@kesedar/core/worth';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { BigAmount, dotted, Text } from '~/shared/ui';

/** In one currency, and under it in the other two and in gold. */
export function WorthTotal({
  worth: { sheets, goldGrams },
  currency,
}: {
  worth: NetWorth;
  currency: Currency;
}) {
  const { t } = useTranslation('worth');
  const format = useFormat();
  const netIn = (code: Currency, decimals: number) => {
    const sheet = sheets[code];
    return sheet ? format.money(toLira(sheet.net), code, { decimals }) : undefined;
  };
  const others = CURRENCIES.filter((code) => code !== currency).map((code) => netIn(code, 0));
  return (
    <View accessible>
      <BigAmount value={netIn(currency, 2) ?? '–'} />
      <Text figure tone="muted">
        {dotted(
          ...others,
          goldGrams !== null && t('inGold', { grams: format.quantity(goldGrams) })
        )}
      </Text>
    </View>
  );
}
