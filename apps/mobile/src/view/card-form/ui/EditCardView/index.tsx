import { cardForm, cardFormValues, editCard } from '@kesedar/core/card';
import { useTranslation } from 'react-i18next';
import { CardFields, withRoutedCard } from '~/entity/card';
import { commit } from '~/shared/db';
import { FormScreen, TextField, useSchemaForm } from '~/shared/form';

export const EditCardView = withRoutedCard(function EditCard({ ledger: { card, today } }) {
  const { t } = useTranslation('cards', { keyPrefix: 'form' });
  const form = useSchemaForm(cardForm, cardFormValues(card));
  return (
    <FormScreen
      title={t('edit')}
      form={form}
      onSave={(entry) => commit((book) => editCard(book, card, entry, today))}>
      <CardFields />
      <TextField
        name="otherLast4"
        label={t('otherLast4')}
        hint={t('otherLast4Hint')}
        placeholder={t('optional')}
        inputMode="decimal"
      />
    </FormScreen>
  );
});
