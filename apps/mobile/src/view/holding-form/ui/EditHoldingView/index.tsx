import {
  holdingFormSchema,
  holdingFormValues,
  holdingIdOf,
  isQuoted,
  planHoldingChange,
  previewMerge,
  type Holding,
  type HoldingKey,
} from '@kesedar/core/portfolio';
import { router, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePositions } from '~/entity/holding';
import { useRecord } from '~/shared/db';
import { FormScreen, useEdited, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { commitWithUndo, MissingScreen, TextLink } from '~/shared/ui';
import { HoldingHeading, TypeField } from '../HoldingFields';
import { InstrumentPicker } from '../InstrumentPicker';
import { MergePreview } from '../MergePreview';
import { PlaceField } from '../PlaceField';

function HoldingForm({ holding }: { holding: Holding }) {
  const { t } = useTranslation('portfolio');
  const positions = usePositions();
  const schema = holdingFormSchema(positions.map((position) => position.holding));
  const form = useSchemaForm(schema, holdingFormValues(holding));
  const typed = { ...holding, ...useWatch({ control: form.control }) };
  const key = schema.safeParse(typed).data ?? typed;
  const [picking, setPicking] = useState(false);
  // The phone's back button and swipe return to the form too, with its edits.
  usePreventRemove(picking, () => setPicking(false));
  const merge = previewMerge(positions, holding, key);

  async function save(changed: HoldingKey) {
    if (holdingIdOf(changed) === holding.id) return undefined;
    const saved = await commitWithUndo(
      (book) => planHoldingChange(book, holding, changed),
      t(merge ? 'form.merged' : 'form.changed')
    );
    return saved && (() => router.dismissTo('/'));
  }

  if (picking) {
    return (
      <InstrumentPicker
        title={t('holding.edit')}
        quotedOnly
        initialType={key.type}
        onBack={() => setPicking(false)}
        onPick={(type, instrumentId) => {
          form.reset(holdingFormValues({ ...key, type, instrumentId }), {
            keepDefaultValues: true,
          });
          setPicking(false);
        }}
      />
    );
  }
  return (
    <FormScreen title={t('holding.edit')} form={form} onSave={save}>
      <HoldingHeading
        holding={key}
        action={
          isQuoted(holding) && (
            <TextLink label={t('form.change')} onPress={() => setPicking(true)} />
          )
        }
      />
      <TypeField holding={key} />
      <PlaceField />
      {merge && <MergePreview merge={merge} into={key} />}
    </FormScreen>
  );
}

export function EditHoldingView() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const holding = useEdited(useRecord('Holding', id));
  return holding ? <HoldingForm holding={holding} /> : <MissingScreen />;
}
