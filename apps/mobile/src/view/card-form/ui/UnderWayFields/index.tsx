import type { SpendValues } from '@kesedar/core/card';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { CardProps } from '~/entity/card';
import { ChoiceField, useField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { showMenu, TextLink } from '~/shared/ui';

const AMOUNTS: SpendValues['amountIs'][] = ['whole', 'part'];

/** Which part the last statement billed. It stays a link until one is chosen. */
export function UnderWayFields({ ledger, parts }: CardProps & { parts: number }) {
  const { t } = useTranslation('cards', { keyPrefix: 'spend' });
  const { value, change } = useField('lastPart');
  const isFree = useField('pricing').value === 'none';
  const label = t('lastPart', { day: useFormat().shortDay(ledger.closedStatement.cutDate) });
  const options = range(1, parts + 1).map((part) => ({
    value: String(part),
    label: t('part', { part, parts }),
  }));
  if (!value) {
    const items = options.map((option) => ({
      label: option.label,
      onPress: () => change(option.value),
    }));
    return (
      parts > 1 && (
        <TextLink label={t('underWay')} onPress={() => showMenu(label, items)} className="-my-2" />
      )
    );
  }
  return (
    <>
      <ChoiceField
        name="lastPart"
        control="sheet"
        label={label}
        options={[{ value: '', label: t('byDate') }, ...options]}
      />
      {isFree && (
        <ChoiceField
          name="amountIs"
          label={t('amountIs.label')}
          options={AMOUNTS.map((amount) => ({ value: amount, label: t(`amountIs.${amount}`) }))}
        />
      )}
    </>
  );
}
