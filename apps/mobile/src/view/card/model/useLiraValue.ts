import { unitOf, type CardLedger } from '@kesedar/core/card';
import { liraValueOf } from '@kesedar/core/debt';
import { useQuotes } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';

/** What a foreign balance comes to at the live rate, in words. */
export function useLiraValue(ledger: CardLedger) {
  const { t } = useTranslation('cards', { keyPrefix: 'foreign' });
  const format = useFormat();
  const value = liraValueOf({ unit: unitOf(ledger), amount: ledger.totalOwed }, useQuotes());
  return value === null
    ? t('noRate')
    : t('inLira', { amount: format.kurus(value, { decimals: 0 }) });
}
