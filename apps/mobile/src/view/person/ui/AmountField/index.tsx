import { liraValueOf } from '@kesedar/core/debt';
import { kurusField } from '@kesedar/core/form';
import { LIRA, unitOf } from '@kesedar/core/market';
import { useWatch } from 'react-hook-form';
import { useHoldingText } from '~/entity/holding';
import { useQuotes } from '~/entity/quote';
import { NumberField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';

/** An amount in a debt's own unit, with what it is worth today under it. */
export function AmountField({ unit, incoming }: { unit: string; incoming: boolean }) {
  const { t } = useTranslation(['persons', 'common']);
  const format = useFormat();
  const text = useHoldingText();
  const quotes = useQuotes();
  const amount = kurusField().safeParse(useWatch({ name: 'amount' })).data;
  const value = amount && unit !== LIRA.id ? liraValueOf({ unit, amount, incoming }, quotes) : null;
  return (
    <NumberField
      large
      whole={unitOf(unit) === 'piece'}
      name="amount"
      label={t(unitOf(unit) === 'money' ? 'common:amount' : 'form.quantity')}
      hint={
        value !== null && Number.isSafeInteger(value)
          ? t('worthToday', { amount: format.kurus(value) })
          : undefined
      }
      unit={text.unit(unit)}
    />
  );
}
