import { signOf } from '@kesedar/core/money';
import { heldOn, holdingRulesOf, isQuoted, TRANSACTION_RULES } from '@kesedar/core/portfolio';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { TRANSACTION_DISPLAYS, useHoldingText, type TransactionDisplay } from '~/entity/holding';
import { ChoiceField, NumberField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import type { FormPartProps } from '../../model/useTransactionForm';
import { OpeningFields, PayoutFields, RenewalFields } from '../DepositFields';
import { TypeField } from '../HoldingFields';
import { PlaceField } from '../PlaceField';
import { WithShortcut } from '../WithShortcut';

interface Props extends FormPartProps {
  withCurrency: boolean;
}

function QuantityField({ state: { values, context, enter } }: Props) {
  const { t } = useTranslation(['portfolio', 'common']);
  const text = useHoldingText();
  const { kind, type, instrumentId, date } = values;
  const comesIn = TRANSACTION_RULES[kind].flow === 'in';
  const held = comesIn ? '0' : heldOn(context, values, date);
  const today = useToday();
  const mayHaveSplit = holdingRulesOf(values).corporateActions && comesIn && date < today;
  const label = t(kind === 'sell' && isQuoted(values) ? 'form.sellAll' : 'form.all');
  return (
    <WithShortcut
      hint={t('form.held', { quantity: text.quantity(held, instrumentId) })}
      shortcut={signOf(held) > 0 && { label, onPress: () => enter('quantity', held) }}>
      <NumberField
        large
        autoFocus={!context.editing}
        name="quantity"
        label={type === 'cash' ? t('common:amount') : t('form.quantity')}
        unit={text.unit(instrumentId)}
        hint={mayHaveSplit ? t('form.sharesThen') : undefined}
      />
    </WithShortcut>
  );
}

function MoneyField({
  state,
  withCurrency,
  ...field
}: Props & { label: string; autoFocus?: boolean }) {
  const { t } = useTranslation('portfolio');
  const { currencyOptions } = useFormat();
  return (
    <View className="flex-row flex-wrap gap-3">
      <NumberField
        {...state.proposed('price')}
        selectTextOnFocus
        {...field}
        unit={withCurrency ? undefined : state.values.currency}
        className="flex-1"
      />
      {withCurrency && (
        <ChoiceField
          control="sheet"
          name="currency"
          label={t('form.currency')}
          options={currencyOptions}
          className="w-[108px]"
        />
      )}
    </View>
  );
}

function PriceField(props: Props) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  const { values, isProposed, swapPrice } = props.state;
  const isToday = values.date === useToday();
  const byTotal = values.pricedBy === 'total';
  const other = byTotal ? 'unitPrice' : 'total';
  const totalLabel = values.kind === 'buy' ? 'totalPaid' : 'totalReceived';
  const source = isProposed('price') ? t(isToday ? 'todaysPrice' : 'thatDaysPrice') : undefined;
  return (
    <WithShortcut
      hint={byTotal ? t('beforeFee') : source}
      shortcut={{ label: t(`enterBy.${other}`), onPress: swapPrice }}>
      <MoneyField {...props} label={t(byTotal ? totalLabel : 'unitPrice')} />
    </WithShortcut>
  );
}

function TradeFields(props: Props) {
  return (
    <>
      <QuantityField {...props} />
      {isQuoted(props.state.values) && <PriceField {...props} />}
    </>
  );
}

function TransferFields(props: Props) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  return (
    <>
      <QuantityField {...props} />
      <PlaceField name="toBank" label={t('to')} />
      <TypeField name="toType" holding={props.state.values} />
    </>
  );
}

function DividendFields(props: Props) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  return <MoneyField {...props} autoFocus={!props.state.context.editing} label={t('dividend')} />;
}

function BonusFields({ state }: Props) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  return (
    <NumberField
      large
      autoFocus={!state.context.editing}
      name="bonusPercent"
      label={t('bonusPercent')}
      unit="%"
      hint={t('bonusHint')}
    />
  );
}

function SplitFields() {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  return (
    <View className="flex-row flex-wrap gap-3">
      <NumberField large name="divisor" label={t('divisor')} className="flex-1" />
      <NumberField large name="factor" label={t('factor')} className="flex-1" />
    </View>
  );
}

const FIELDS: Record<TransactionDisplay['form'], ComponentType<Props>> = {
  trade: TradeFields,
  units: QuantityField,
  transfer: TransferFields,
  dividend: DividendFields,
  bonus: BonusFields,
  split: SplitFields,
  term: OpeningFields,
  renewal: RenewalFields,
  payout: PayoutFields,
};

/** How much, in the terms of the transaction's kind. */
export function AmountFields(props: Props) {
  const Fields = FIELDS[TRANSACTION_DISPLAYS[props.state.values.kind].form];
  return <Fields {...props} />;
}
