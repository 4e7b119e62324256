import { newAssetForm, planNewAsset } from '@kesedar/core/asset';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { commit } from '~/shared/db';
import { FormScreen, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { newId, useToday } from '~/shared/lib';
import { AssetFields, EstimateFields } from '../AssetFields';

export function NewAssetView() {
  const { t } = useTranslation('worth');
  const today = useToday();
  const form = useSchemaForm(newAssetForm(today), {
    kind: 'home',
    name: '',
    value: '',
    stateShare: '',
    date: today,
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormScreen
      title={t('asset.add')}
      form={form}
      onSave={async (values) => {
        const id = newId();
        await commit(planNewAsset(id, values));
        return () => router.replace(`/asset/${id}`);
      }}>
      <AssetFields />
      <EstimateFields kind={kind} />
    </FormScreen>
  );
}
