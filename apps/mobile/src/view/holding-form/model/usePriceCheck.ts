import { doubtfulPrice, type DayMarket, type TransactionFormValues } from '@kesedar/core/portfolio';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { confirmFirst } from '~/shared/ui';

/** Gives whether to save. A price far from the market's is asked about, unless it is the saved one. */
export function usePriceCheck(
  values: TransactionFormValues,
  market: DayMarket,
  saved?: TransactionFormValues
) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form.priceCheck' });
  const format = useFormat();
  return async () => {
    const doubt = doubtfulPrice(values, market);
    const accepted = saved?.date === values.date ? doubtfulPrice(saved, market) : undefined;
    if (!doubt || doubt.typed === accepted?.typed) return true;
    const price = (amount: string) => format.price(amount, values.currency, { maxDecimals: 6 });
    return confirmFirst({
      title: t('title'),
      message: t('message', { typed: price(doubt.typed), usual: price(doubt.usual) }),
      confirm: t('confirm'),
      cancel: t('cancel'),
      variant: 'filled',
    });
  };
}
