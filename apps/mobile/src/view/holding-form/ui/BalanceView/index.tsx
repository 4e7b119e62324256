import { balanceFormSchema, planBalance, type ValuedHolding } from '@kesedar/core/portfolio';
import { useRoutedHolding } from '~/entity/holding';
import { commit } from '~/shared/db';
import { FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { currentDay, currentTime, newId } from '~/shared/lib';
import { MissingScreen } from '~/shared/ui';
import { HoldingHeading } from '../HoldingFields';

function BalanceForm({ valued: { holding, position, quantity } }: { valued: ValuedHolding }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'money' });
  const form = useSchemaForm(balanceFormSchema, { balance: quantity });
  return (
    <FormScreen
      title={t('setBalance')}
      form={form}
      onSave={({ balance }) =>
        commit((book) =>
          planBalance(book, holding, { id: newId(), balance, date: currentDay() }, currentTime())
        )
      }>
      <HoldingHeading holding={holding} />
      <NumberField
        large
        autoFocus
        selectTextOnFocus
        name="balance"
        label={t('balance')}
        unit={position.currency}
        hint={t('balanceHint')}
      />
    </FormScreen>
  );
}

export function BalanceView() {
  const { valued } = useRoutedHolding();
  return valued?.position.rules.pricing === 'face' ? (
    <BalanceForm valued={valued} />
  ) : (
    <MissingScreen />
  );
}
