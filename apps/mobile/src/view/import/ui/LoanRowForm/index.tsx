import type { LoanRow } from '@kesedar/core/document';
import { LOAN_ROW_PARTS, loanRowForm, loanRowValues } from '@kesedar/core/import';
import { View } from 'react-native';
import { DateField, FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import type { RowFormProps } from '../../model/props';

const HALF = 'min-w-36 flex-1';

export function LoanRowForm({ row, notice, ...screen }: RowFormProps<LoanRow>) {
  const { t } = useTranslation(['imports', 'common']);
  const form = useSchemaForm(loanRowForm, loanRowValues(row));
  return (
    <FormScreen {...screen} form={form} saveLabel={t('common:done')}>
      {notice}
      <NumberField large name="amount" label={t('common:amount')} unit="TRY" />
      <View className="flex-row flex-wrap gap-3">
        <NumberField whole name="no" label={t('row.part')} className={HALF} />
        <DateField name="dueDate" label={t('common:date')} className={HALF} />
        {LOAN_ROW_PARTS.map((name) => (
          <NumberField key={name} name={name} label={t(`loan.parts.${name}`)} className={HALF} />
        ))}
      </View>
    </FormScreen>
  );
}
