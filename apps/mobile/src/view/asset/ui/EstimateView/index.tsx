import { estimateForm, type AssetEstimate, type ValuedAsset } from '@kesedar/core/asset';
import { kurusText } from '@kesedar/core/form';
import { put, remove } from '@kesedar/core/record';
import { useLocalSearchParams } from 'expo-router';
import { useRoutedAsset } from '~/entity/asset';
import { commit } from '~/shared/db';
import { DeleteButton, FormScreen, useEdited, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { newId, useToday } from '~/shared/lib';
import { MissingScreen } from '~/shared/ui';
import { EstimateFields } from '../AssetFields';

function EstimateForm({ valued, edited }: { valued: ValuedAsset; edited?: AssetEstimate }) {
  const { t } = useTranslation('worth');
  const today = useToday();
  const { asset, estimates, latest } = valued;
  const form = useSchemaForm(estimateForm(today), {
    value: kurusText(edited?.value),
    stateShare: kurusText((edited ?? latest)?.stateShare),
    date: edited?.date ?? today,
  });
  return (
    <FormScreen
      title={t(edited ? 'estimate.edit' : 'estimate.add')}
      action={
        edited &&
        estimates.length > 1 && (
          <DeleteButton
            removal={[remove('AssetEstimate', edited.id)]}
            done={t('estimate.removed')}
          />
        )
      }
      form={form}
      onSave={(values) =>
        commit([put('AssetEstimate', { ...values, id: edited?.id ?? newId(), assetId: asset.id })])
      }>
      <EstimateFields kind={asset.kind} />
    </FormScreen>
  );
}

export function EstimateView() {
  const { estimateId } = useLocalSearchParams<{ estimateId?: string }>();
  const valued = useRoutedAsset();
  const edited = useEdited(valued?.estimates.find(({ id }) => id === estimateId));
  if (!valued || (estimateId && !edited)) return <MissingScreen />;
  return <EstimateForm valued={valued} edited={edited} />;
}
