import {
  canCorrectCycle,
  editCard,
  editCardForm,
  editCardValues,
  isSameCycle,
  limitProposal,
} from '@kesedar/core/card';
import { useCardLedgers, withRoutedCard } from '~/entity/card';
import { commit, useBook } from '~/shared/db';
import { ChoiceField, FormScreen, TextField, useProposals, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Notice } from '~/shared/ui';
import { CardFields } from '~/widget/card-fields';
import { SharedLimitField } from '../SharedLimitField';

export const EditCardView = withRoutedCard(function EditCard({ ledger }) {
  const { t } = useTranslation('cards', { keyPrefix: 'form' });
  const format = useFormat();
  const book = useBook();
  const ledgers = useCardLedgers();
  const { card } = ledger;
  const canCorrect = canCorrectCycle(ledger, book);
  const form = useSchemaForm(editCardForm, editCardValues(ledger, canCorrect));
  const { values, proposed, follow } = useProposals(
    form,
    { limit: limitProposal(book.Card, card) },
    { editing: true }
  );
  const draft = editCardForm.safeParse(values).data;
  const ways = editCardForm.shape.newCycle.options;
  return (
    <FormScreen
      title={t('edit')}
      form={form}
      onSave={(entry) => commit(editCard(ledger, entry, ledgers).writes)}>
      <CardFields fieldOf={proposed}>
        <SharedLimitField
          others={book.Card.filter(({ id }) => id !== card.id)}
          onJoin={() => follow('limit')}
        />
      </CardFields>
      {draft && !isSameCycle(card, draft) && (
        <>
          {canCorrect && (
            <ChoiceField
              name="newCycle"
              label={t('newCycle')}
              options={ways.map((value) => ({ value, label: t(`${value}.label`) }))}
            />
          )}
          <Notice
            icon="calendar-outline"
            tone="info"
            title={t('nextCut', { day: format.shortDay(editCard(ledger, draft, ledgers).nextCut) })}
            message={t(`${draft.newCycle}.hint`)}
          />
        </>
      )}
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
