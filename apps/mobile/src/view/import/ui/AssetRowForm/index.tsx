import {
  ASSET_ROW_PROPOSALS,
  assetRowForm,
  assetRowValues,
  figuresOfSide,
  LISTED_SIDES,
  type AssetRow,
} from '@kesedar/core/import';
import { holdingKeyOf, holdingTypesOf, placeName } from '@kesedar/core/portfolio';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { InstrumentTile, useInstrumentNames } from '~/entity/quote';
import {
  ChoiceField,
  DateField,
  FieldFrame,
  FormScreen,
  NumberField,
  TextField,
  useProposals,
  useSchemaForm,
} from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Panel, Row, Tile } from '~/shared/ui';
import type { RowFormProps } from '../../model/props';
import { InstrumentChoice } from '../InstrumentChoice';

const KEPT = ['physical', 'account'] as const;

export function AssetRowForm({ row, title, notice, onSave }: RowFormProps<AssetRow>) {
  const { t } = useTranslation(['imports', 'common']);
  const { currencyOptions } = useFormat();
  const today = useToday();
  const namesOf = useInstrumentNames();
  const form = useSchemaForm(assetRowForm(today, row), assetRowValues(row));
  const { errors } = useFormState({ control: form.control });
  const { values, proposed, enter } = useProposals(form, ASSET_ROW_PROPOSALS, { editing: true });
  const { side, instrumentId } = values;
  const [choosing, setChoosing] = useState(Boolean(row.name) && !instrumentId);

  function pick(id: string) {
    const { bank, ...key } = holdingKeyOf(id);
    enter('instrumentId', key.instrumentId);
    if (bank) {
      enter('bank', placeName(bank));
      enter('kept', 'account');
    }
    setChoosing(false);
  }
  if (choosing) {
    const printed = row.name ?? row.symbol;
    return <InstrumentChoice printed={printed} onPick={pick} onCancel={() => setChoosing(false)} />;
  }

  const isListed = LISTED_SIDES.some((listed) => listed === side);
  const labelOf = (name: ReturnType<typeof figuresOfSide>[number]) => {
    if (name === 'quantity' && side === 'bonus') return t('row.received');
    return t(name === 'unitPrice' && !isListed ? 'row.unitCost' : `row.figures.${name}`);
  };
  return (
    <FormScreen
      title={side === 'opening' ? t('opening.title') : title}
      form={form}
      saveLabel={t('common:done')}
      onSave={onSave}>
      {notice}
      <FieldFrame label={t('row.asset')} error={errors.instrumentId}>
        <Panel className="!py-1">
          <Row
            leading={instrumentId ? <InstrumentTile id={instrumentId} /> : <Tile icon="search" />}
            {...(instrumentId ? namesOf(instrumentId) : { title: t('common:choose') })}
            chevron
            onPress={() => setChoosing(true)}
          />
        </Panel>
      </FieldFrame>
      {holdingTypesOf(instrumentId).length > 1 && (
        <ChoiceField
          control="pill"
          name="kept"
          label={t('row.keptLabel')}
          options={KEPT.map((value) => ({ value, label: t(`row.kept.${value}`) }))}
        />
      )}
      {isListed && (
        <ChoiceField
          name="side"
          label={t('row.kind')}
          options={LISTED_SIDES.map((value) => ({ value, label: t(`sides.${value}`) }))}
        />
      )}
      {figuresOfSide(side).map((name) => (
        <NumberField
          key={name}
          {...proposed(name)}
          label={labelOf(name)}
          hint={name === 'unitPrice' && !isListed ? t('row.costHint') : undefined}
        />
      ))}
      <DateField name="date" label={t('common:date')} max={today} />
      <ChoiceField name="currency" label={t('row.currency')} options={currencyOptions} />
      <TextField name="bank" label={t('account')} hint={t('row.accountHint')} />
    </FormScreen>
  );
}
