import { signOf, toDecimal, type Decimal } from '@kesedar/core/money';
import type { ProductKey } from '@kesedar/core/offer';
import { productNames } from '~/entity/offer';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';

export function useOfferWords() {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const wholeLira = (amount: Decimal | number) => format.price(amount, 'TRY', { decimals: 0 });
  return {
    t,
    format,
    wholeLira,
    aGram: (price: Decimal) => t('perGram', { price: wholeLira(price) }),
    namesOf: (productKey: ProductKey) => productNames(productKey, format),

    /** Its side goes by the figure as shown, so that nothing reads "0% over". */
    difference(percent: Decimal) {
      const sign = signOf(toDecimal(percent, 1));
      const side = sign === 0 ? 'level' : sign > 0 ? 'over' : 'under';
      return { side, percent: format.percent(percent.replace('-', '')) } as const;
    },
  };
}
