import { assetForm, type Asset } from '@kesedar/core/asset';
import { put } from '@kesedar/core/record';
import { useRoutedAsset } from '~/entity/asset';
import { commit } from '~/shared/db';
import { FormScreen, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { MissingScreen } from '~/shared/ui';
import { AssetFields } from '../AssetFields';

function EditAssetForm({ asset }: { asset: Asset }) {
  const { t } = useTranslation('worth');
  const form = useSchemaForm(assetForm, { kind: asset.kind, name: asset.name ?? '' });
  return (
    <FormScreen
      title={t('asset.edit')}
      form={form}
      onSave={(values) => commit([put('Asset', { ...asset, ...values })])}>
      <AssetFields />
    </FormScreen>
  );
}

export function EditAssetView() {
  const valued = useRoutedAsset();
  return valued ? <EditAssetForm asset={valued.asset} /> : <MissingScreen />;
}
