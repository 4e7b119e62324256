import type { SpendValues } from '@kesedar/core/card';
import { range } from 'es-toolkit';
import type { CardProps } from '~/entity/card';
import { ChoiceField, useField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { FoldedChoice } from '../FoldedChoice';

const AMOUNTS: SpendValues['amountIs'][] = ['whole', 'part'];

/** Which part the last statement billed. */
export function UnderWayFields({ ledger, parts }: CardProps & { parts: number }) {
  const { t } = useTranslation('cards', { keyPrefix: 'spend' });
  const format = useFormat();
  const isUnderWay = useField('lastPart').value !== '';
  const isFree = useField('pricing').value === 'none';
  const options = range(1, parts + 1).map((part) => ({
    value: String(part),
    label: t('part', { part, parts }),
  }));
  return (
    <>
      <FoldedChoice
        name="lastPart"
        question={t('underWay')}
        label={t('lastPart', { day: format.shortDay(ledger.closedStatement.cutDate) })}
        noneLabel={t('byDate')}
        options={parts > 1 ? options : []}
      />
      {isUnderWay && isFree && (
        <ChoiceField
          name="amountIs"
          label={t('amountIs.label')}
          options={AMOUNTS.map((amount) => ({ value: amount, label: t(`amountIs.${amount}`) }))}
        />
      )}
    </>
  );
}
