import {
  holdingFormSchema,
  holdingFormValues,
  holdingIdOf,
  planHoldingChange,
  type Holding,
  type HoldingKey,
} from '@kesedar/core/portfolio';
import { router, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePositions } from '~/entity/holding';
import { commit, useRecord } from '~/shared/db';
import { FormScreen, useSchemaForm } from '~/shared/form';
import { MissingScreen, Notice, TextLink } from '~/shared/ui';
import { BankField, HoldingHeading, TypeField } from '../HoldingFields';
import { InstrumentPicker } from '../InstrumentPicker';

function HoldingForm({ holding }: { holding: Holding }) {
  const { t } = useTranslation('portfolio');
  const form = useSchemaForm(holdingFormSchema, holdingFormValues(holding));
  const key = { ...holding, ...useWatch({ control: form.control }) };
  const [picking, setPicking] = useState(false);
  // The phone's back button and swipe return to the form too, with its edits.
  usePreventRemove(picking, () => setPicking(false));
  const id = holdingIdOf(key);
  const moves = id !== holding.id;
  const taken = usePositions().some((position) => position.holding.id === id);

  async function save(changed: HoldingKey) {
    await commit((book) => planHoldingChange(book, holding, changed));
    return moves ? () => router.dismissTo('/') : undefined;
  }

  if (picking) {
    return (
      <InstrumentPicker
        title={t('holding.edit')}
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
        action={<TextLink label={t('form.change')} onPress={() => setPicking(true)} />}
      />
      <TypeField instrumentId={key.instrumentId} />
      <BankField />
      {moves && taken && <Notice icon="git-merge-outline" title={t('form.merges')} />}
    </FormScreen>
  );
}

export function EditHoldingView() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Saving replaces the record, and the form must outlive it to leave the screen.
  const [holding] = useState(useRecord('Holding', id));
  return holding ? <HoldingForm holding={holding} /> : <MissingScreen />;
}
