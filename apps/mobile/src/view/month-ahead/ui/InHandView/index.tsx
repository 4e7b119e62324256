import { liraCashOf, planMoneyInHand } from '@kesedar/core/forecast';
import { kurusText } from '@kesedar/core/form';
import { remove } from '@kesedar/core/record';
import { moneyInHandForm } from '@kesedar/core/regular';
import { commit, useBook } from '~/shared/db';
import {
  DateField,
  DeleteButton,
  FormScreen,
  NumberField,
  useProposals,
  useSchemaForm,
} from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';

export function InHandView() {
  const { t } = useTranslation('planning', { keyPrefix: 'inHand' });
  const book = useBook();
  const today = useToday();
  const [saved] = book.MoneyInHand;
  const form = useSchemaForm(moneyInHandForm(today), { inHand: '', date: today });
  const { proposed, isProposed } = useProposals(
    form,
    { inHand: { from: [], value: () => kurusText(liraCashOf(book)) } },
    { editing: false }
  );
  return (
    <FormScreen
      title={t('title')}
      action={
        saved && <DeleteButton removal={[remove('MoneyInHand', saved.id)]} done={t('removed')} />
      }
      form={form}
      onSave={({ inHand, date }) => commit([planMoneyInHand(book, inHand, date, today)])}>
      <NumberField
        large
        autoFocus
        {...proposed('inHand')}
        label={t('amount')}
        hint={t(isProposed('inHand') ? 'proposed' : 'hint')}
        unit="TRY"
      />
      <DateField name="date" label={t('date')} hint={t('dateHint')} max={today} />
    </FormScreen>
  );
}
