import { liraCashOf, planMoneyInHand } from '@kesedar/core/forecast';
import { kurusText } from '@kesedar/core/form';
import { put, repeatableId } from '@kesedar/core/record';
import { firstAnswersForm } from '@kesedar/core/regular';
import { noop } from 'es-toolkit';
import { commit, useBook } from '~/shared/db';
import { FormScreen, NumberField, useProposals, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Notice } from '~/shared/ui';

export function FirstAnswers() {
  const { t } = useTranslation('planning');
  const book = useBook();
  const today = useToday();
  const income = book.Regular.find(({ kind }) => kind === 'income');
  const form = useSchemaForm(firstAnswersForm, {
    amount: kurusText(income?.amount),
    day: String(income?.day ?? ''),
    inHand: '',
  });
  const { proposed, isProposed } = useProposals(
    form,
    { inHand: { from: [], value: () => kurusText(liraCashOf(book)) } },
    { editing: false }
  );
  // Answering on two phones gives one salary.
  const salary = {
    id: repeatableId('Regular', 'first'),
    kind: 'income',
    name: t('first.salary'),
  } as const;

  return (
    <FormScreen
      title={t('ahead.title')}
      form={form}
      saveLabel={t('first.show')}
      onSave={async ({ inHand, ...answers }) => {
        await commit([
          put('Regular', { ...(income ?? salary), ...answers }),
          planMoneyInHand(book, inHand, today, today),
        ]);
        return noop;
      }}>
      <Notice
        icon="trail-sign-outline"
        tone="gain"
        title={t('first.title')}
        message={t('first.message')}
      />
      <NumberField name="amount" label={t('first.income')} unit="TRY" />
      <NumberField whole name="day" label={t('first.day')} placeholder="1–31" />
      <NumberField
        {...proposed('inHand')}
        label={t('inHand.today')}
        hint={t(isProposed('inHand') ? 'inHand.proposed' : 'inHand.hint')}
        unit="TRY"
      />
    </FormScreen>
  );
}
