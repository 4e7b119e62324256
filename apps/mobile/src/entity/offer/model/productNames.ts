import { GOLD_PRODUCTS, type ProductKey } from '@kesedar/core/offer';
import { upperFirst } from 'es-toolkit';
import type { Format } from '~/shared/format';
import { i18n } from '~/shared/i18n';

export function productNames(productKey: ProductKey, format: Format) {
  const t = i18n.getFixedT(format.language, 'compare');
  const { coin, grams } = GOLD_PRODUCTS[productKey];
  if (coin) {
    const inSentence = t(`coin.${coin}`);
    return { chip: t(`coinChip.${coin}`), title: upperFirst(inSentence), inSentence };
  }
  const weight = { grams: format.number(grams, { decimals: 0, maxDecimals: 1 }) };
  return { chip: t('grams', weight), title: t('barTitle', weight), inSentence: t('bar', weight) };
}
