import { signOf, toDecimal, type Decimal } from '@kesedar/core/money';
import { GOLD_PRODUCTS, type ProductKey } from '@kesedar/core/offer';
import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/shared/format';

export function useOfferWords() {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const wholeLira = (amount: Decimal | number) => format.price(amount, 'TRY', { decimals: 0 });
  return {
    t,
    format,
    wholeLira,
    aGram: (price: Decimal) => t('perGram', { price: wholeLira(price) }),

    namesOf(productKey: ProductKey) {
      const { coin, grams } = GOLD_PRODUCTS[productKey];
      if (coin) {
        const inSentence = t(`coin.${coin}`);
        return { chip: t(`coinChip.${coin}`), title: upperFirst(inSentence), inSentence };
      }
      const weight = { grams: format.number(grams, { decimals: 0, maxDecimals: 1 }) };
      return {
        chip: t('grams', weight),
        title: t('barTitle', weight),
        inSentence: t('bar', weight),
      };
    },

    /** Its side goes by the figure as shown, so that nothing reads "0% over". */
    difference(percent: Decimal) {
      const sign = signOf(toDecimal(percent, 1));
      const side = sign === 0 ? 'level' : sign > 0 ? 'over' : 'under';
      return { side, percent: format.percent(percent.replace('-', '')) } as const;
    },
  };
}
