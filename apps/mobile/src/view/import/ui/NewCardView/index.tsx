import { cardForm, cardFormValues, type CardEntry } from '@kesedar/core/card';
import { cardDescribedBy, importedCardId } from '@kesedar/core/import';
import { loadDevice, useRecords } from '~/shared/db';
import { FormScreen, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { currentDay } from '~/shared/lib';
import { CardFields } from '~/widget/card-fields';
import { chooseCard, useDraft } from '../../model/draft';

/** The card is only stored with the import, so undoing that removes it too. */
async function holdInDraft(entry: CardEntry) {
  const id = importedCardId((await loadDevice()).book.Card, entry.last4);
  chooseCard({ ...entry, id, addedOn: currentDay(), updatedAt: new Date().toISOString() });
}

export function NewCardView() {
  const { t } = useTranslation(['imports', 'common']);
  const draft = useDraft();
  const isStored = useRecords('Card').some(({ id }) => id === draft?.card?.id);
  const typed = isStored ? undefined : draft?.card;
  const form = useSchemaForm(
    cardForm,
    cardFormValues(typed ?? (draft && cardDescribedBy(draft.reading)))
  );
  return (
    <FormScreen
      title={t('card.create')}
      form={form}
      saveLabel={t('common:done')}
      onSave={holdInDraft}>
      <CardFields />
    </FormScreen>
  );
}
