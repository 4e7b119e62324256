import { planFamilyRemoval } from '@kesedar/core/book';
import { addMonths } from '@kesedar/core/calendar';
import { put } from '@kesedar/core/record';
import { REGULAR_KINDS, regularForm, regularFormValues, type Regular } from '@kesedar/core/regular';
import { range } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { commit, useRecord, useRecords } from '~/shared/db';
import {
  ChoiceField,
  DateField,
  DeleteButton,
  FormScreen,
  NumberField,
  TextField,
  useEdited,
  useSchemaForm,
} from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { newId } from '~/shared/lib';
import { MissingScreen } from '~/shared/ui';

const ANY_JANUARY = '2000-01';

function RegularForm({ edited }: { edited?: Regular }) {
  const { t } = useTranslation('planning', { keyPrefix: 'regular' });
  const format = useFormat();
  const cards = useRecords('Card');
  const form = useSchemaForm(regularForm, regularFormValues(edited, cards));
  const [kind, cardId] = useWatch({ control: form.control, name: ['kind', 'cardId'] });
  const yearly = range(12).map((index) => ({
    value: String(index + 1),
    label: t('yearlyIn', { month: format.monthName(addMonths(ANY_JANUARY, index)) }),
  }));

  return (
    <FormScreen
      title={edited?.name ?? t('add')}
      action={
        edited && (
          <DeleteButton
            removal={(book) => planFamilyRemoval(book, 'Regular', edited.id)}
            done={t(`${edited.kind}.removed`)}
          />
        )
      }
      form={form}
      onSave={(entry) => commit([put('Regular', { ...entry, id: edited?.id ?? newId() })])}>
      <ChoiceField
        name="kind"
        control="pill"
        label={t('kind')}
        options={REGULAR_KINDS.map((value) => ({ value, label: t(`${value}.label`) }))}
      />
      <TextField name="name" label={t('name')} placeholder={t(`${kind}.examples`)} />
      <NumberField name="amount" label={t('amount')} unit="TRY" />
      <NumberField whole name="day" label={t('day')} placeholder="1–31" />
      <ChoiceField
        name="monthOfYear"
        control="sheet"
        label={t('repeats')}
        options={[{ value: '', label: t('monthly') }, ...yearly]}
      />
      {kind === 'bill' && cards.length > 0 && (
        <ChoiceField
          name="cardId"
          control="sheet"
          label={t('paidWith')}
          hint={cardId ? t('cardHint') : undefined}
          options={[
            { value: '', label: t('fromHand') },
            ...cards.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      <DateField name="until" label={t('until')} placeholder={t('noEnd')} />
    </FormScreen>
  );
}

export function RegularFormView() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const edited = useEdited(useRecord('Regular', id));
  return id && !edited ? <MissingScreen /> : <RegularForm edited={edited} />;
}
