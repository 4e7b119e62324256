import { toDecimal } from '@kesedar/core/money';
import {
  manualPriceFormSchema,
  planManualPrice,
  priceCurrencyOf,
  type ValuedHolding,
} from '@kesedar/core/portfolio';
import { useRoutedHolding } from '~/entity/holding';
import { commit } from '~/shared/db';
import { FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { serverTime, goBack } from '~/shared/lib';
import { Button, commitWithUndo, MissingScreen } from '~/shared/ui';
import { HoldingHeading } from '../HoldingFields';

function ManualPriceForm({ valued: { holding, price } }: { valued: ValuedHolding }) {
  const { t } = useTranslation('portfolio');
  const form = useSchemaForm(manualPriceFormSchema, {
    price: price ? toDecimal(price.amount) : '',
  });

  async function clear() {
    form.reset();
    if (
      await commitWithUndo(
        [planManualPrice(holding, undefined, serverTime())],
        t('form.priceCleared')
      )
    )
      goBack();
  }
  return (
    <FormScreen
      title={t('holding.setPrice')}
      form={form}
      onSave={(values) => commit([planManualPrice(holding, values.price, serverTime())])}>
      <HoldingHeading holding={holding} />
      <NumberField
        large
        autoFocus
        selectTextOnFocus
        name="price"
        label={t('form.currentPrice')}
        unit={priceCurrencyOf(holding.instrumentId)}
        hint={t('form.currentPriceHint')}
      />
      {price?.source === 'manual' && (
        <Button variant="quiet" label={t('form.clearPrice')} onPress={clear} />
      )}
    </FormScreen>
  );
}

export function ManualPriceView() {
  const { valued } = useRoutedHolding();
  return valued ? <ManualPriceForm valued={valued} /> : <MissingScreen />;
}
