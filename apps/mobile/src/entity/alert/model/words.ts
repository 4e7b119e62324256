import { productOf, type AlertTerms, type Watched } from '@kesedar/core/alert';
import type { Decimal } from '@kesedar/core/money';
import { priceCurrencyOf } from '@kesedar/core/portfolio';
import { productNames } from '~/entity/offer';
import { digitsOf, instrumentNames } from '~/entity/quote';
import { useFormat, type Format } from '~/shared/format';
import { i18n } from '~/shared/i18n';
import { dotted } from '~/shared/ui';

/** It takes the format rather than a hook, since alerts also ring with no screen. */
export function alertWords(subject: string, format: Format) {
  const t = i18n.getFixedT(format.language, 'alerts');
  const product = productOf(subject);
  const { title, subtitle } = instrumentNames(subject, format.language);
  const currency = priceCurrencyOf(subject);
  const digits = product ? { decimals: 0, maxDecimals: 2 } : digitsOf(subject);
  return {
    currency,
    name: product ? productNames(product, format).title : dotted(title, subtitle),
    price: (price: Decimal) => format.price(price, currency, digits),
    /** Which of its prices is watched, where it has several. */
    basis({ side, method }: Watched) {
      const basis = side ?? method;
      return basis && t(`basis.${basis}`);
    },
    level: ({ kind, level }: AlertTerms) =>
      kind === 'move'
        ? format.percent(level, { maxDecimals: 2 })
        : format.money(level, currency, { ...digits, maxDecimals: 6 }),
  };
}

export const useAlertWords = (subject: string) => alertWords(subject, useFormat());
