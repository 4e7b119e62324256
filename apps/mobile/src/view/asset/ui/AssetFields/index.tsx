import { ASSET_KINDS, type AssetKind } from '@kesedar/core/asset';
import { ChoiceField, DateField, NumberField, TextField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';

export function AssetFields() {
  const { t } = useTranslation('worth', { keyPrefix: 'asset' });
  return (
    <>
      <ChoiceField
        name="kind"
        label={t('kind')}
        options={ASSET_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <TextField name="name" label={t('name')} placeholder={t('optional')} />
    </>
  );
}

export function EstimateFields({ kind }: { kind: AssetKind }) {
  const { t } = useTranslation('worth');
  const today = useToday();
  const isPension = kind === 'pension';
  return (
    <>
      <NumberField
        large
        name="value"
        label={t(isPension ? 'estimate.savings' : 'estimate.value')}
        hint={t('estimate.hint')}
        unit="TRY"
      />
      {isPension && (
        <NumberField
          name="stateShare"
          label={t('estimate.stateShare')}
          hint={t('asset.stateShareHint')}
          placeholder={t('asset.optional')}
          unit="TRY"
        />
      )}
      <DateField name="date" label={t('estimate.date')} max={today} />
    </>
  );
}
